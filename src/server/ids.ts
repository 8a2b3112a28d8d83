import { hash, randomBytes, randomInt } from 'node:crypto';

export const newId = () => randomBytes(12).toString('base64url');
export const newToken = () => randomBytes(32).toString('base64url');
export const hashOf = (text: string | Buffer) => hash('sha256', text, 'base64url');

/** The same parts give the same id, so a repeated request finds what it made. */
export const idFrom = (...parts: string[]) => hashOf(parts.join('/')).slice(0, 16);

export const randomCode = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
