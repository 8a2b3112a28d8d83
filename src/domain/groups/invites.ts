import { z } from 'zod';

export const INVITE_DAYS = 7;
export const MAX_INVITE_USES = 20;
export const INVITE_CODE_LENGTH = 8;

/** Leaves out 0, O, 1, I and L, which are misread for one another. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const invitePath = (code: string) => `/join/${code}`;
export const formatInviteCode = (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`;

/** Takes a code in any case, with spaces or dashes, or in a pasted link or message that holds one. */
function readInviteCode(typed: string) {
  const text = typed.normalize('NFKC');
  const inLink = /\/join\/([a-z0-9-]+)/i.exec(text)?.[1];
  return (inLink ?? text).replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
}

const WHEN_BLANK = 'Enter the invite code or paste the link.';
export const inviteCodeSchema = z
  .string(WHEN_BLANK)
  .max(1000, WHEN_BLANK)
  .overwrite(readInviteCode)
  .min(1, WHEN_BLANK);
