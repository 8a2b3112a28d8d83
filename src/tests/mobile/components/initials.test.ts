import { expect, test } from 'vitest';
import { initialsOf } from '@/mobile/components/initials';

test.each([
  [' ana  de la cruz ', 'AC'],
  ['Sam (upstairs)', 'SU'],
  ['Sam 🎉', 'S'],
  ['👩‍👩‍👧 Family', '👩‍👩‍👧'],
  ['🇬🇧🇫🇷', '🇬🇧'],
  ['山田 太郎', '山太'],
  ['e\u0301mile', 'E\u0301'],
  ['…', '?'],
])('the initials of "%s" are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
