import { describe, expect, it } from 'vitest';
import { emailSchema, signInCodeSchema } from '@/domain/contract/auth';
import { daySchema } from '@/domain/days/day';
import { timeZoneSchema } from '@/domain/days/zone';
import { lineOfText, wholeNumber } from '@/domain/fields';
import { inviteCodeSchema } from '@/domain/groups/invites';

const INPUTS = {
  'an email address': {
    schema: emailSchema,
    reads: [
      [' Sam@Example.COM ', 'sam@example.com'],
      ['Sam Lee <sam@example.com>', 'sam@example.com'],
      ['mailto:sam+home@example.com', 'sam+home@example.com'],
      ['ｓａｍ＠example.com\u200b', 'sam@example.com'],
    ],
    refuses: ['', 'sam', 'sam@example', 'sam@example.com, kit@example.com'],
  },
  'a sign-in code': {
    schema: signInCodeSchema,
    reads: [
      ['1234 5678', '12345678'],
      ['１２３４-５６７８', '12345678'],
    ],
    refuses: ['1234567', 'abcdefgh'],
  },
  'an invite code': {
    schema: inviteCodeSchema,
    reads: [
      [' abcd-2345 ', 'ABCD2345'],
      ['ABCD – 2345', 'ABCD2345'],
      ['Join us: https://chores.example/join/abcd2345?from=chat.', 'ABCD2345'],
    ],
    refuses: ['', ' - '],
  },
  'a name of up to 5 characters': {
    schema: lineOfText(5, 'Give a name.'),
    reads: [
      ['  a \n b ', 'a b'],
      ['Zoe\u0308\u0000', 'Zoë'],
      ['🧹🧹🧹🧹🧹', '🧹🧹🧹🧹🧹'],
      ['掃除', '掃除'],
    ],
    refuses: ['', '   ', '\u200b', 'abcdef'],
  },
  'a time zone': {
    schema: timeZoneSchema,
    reads: [[' america/new york ', 'America/New_York']],
    refuses: ['', 'Mars/Olympus'],
  },
  'a day': {
    schema: daySchema,
    reads: [['2028-02-29', '2028-02-29']],
    refuses: ['2027-02-29', '2027-04-31', '1/3/2027', '0027-03-01'],
  },
  points: { schema: wholeNumber(1, 100), reads: [[100, 100]], refuses: [0, 101, 1.5, NaN, '5'] },
};

describe.each(Object.entries(INPUTS))('%s', (_, { schema, reads, refuses }) => {
  it.each(reads)('reads %j as %j', (typed, meant) => {
    expect(schema.parse(typed)).toBe(meant);
  });

  it.each(refuses)('refuses %j', (typed) => {
    expect(schema.safeParse(typed).success).toBe(false);
  });
});
