import { expect, test } from 'vitest';
import { serverUrlSchema } from '@/mobile/controllers/serverUrl';

test.each([
  [' 192.168.1.20:3000/ ', 'http://192.168.1.20:3000'],
  ['pi.local:3000', 'http://pi.local:3000'],
  ['localhost:3000', 'http://localhost:3000'],
  ['Chores.Example.com', 'https://chores.example.com'],
  ['HTTP://chores.example.com', 'http://chores.example.com'],
  ['https://chores.example.com/join/ABCD2345', 'https://chores.example.com'],
])('reads %j as %s', (typed, origin) => {
  expect(serverUrlSchema.parse(typed)).toBe(origin);
});

test.each(['', 'our server', 'ftp://example.com'])('refuses %j', (typed) => {
  expect(serverUrlSchema.safeParse(typed).error?.issues[0].message).toMatch(/Enter an address/);
});
