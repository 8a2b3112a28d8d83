import { z } from 'zod';

/** An IP address, a bare machine name or a `.local` one, none of which is likely to have a certificate. */
const HOME_NETWORK = /^([\d.]+|\[[\da-f:]+\]|[^./:]+|[^/:]+\.(local|lan))(:\d+)?(\/|$)/i;

function withScheme(typed: string) {
  const text = typed.normalize('NFKC').trim();
  if (text.includes('://')) return text;
  return `${HOME_NETWORK.test(text) ? 'http' : 'https'}://${text}`;
}

/** Takes a server's address as people type it, or any link into that server, and gives its origin. */
export const serverUrlSchema = z
  .string()
  .transform(withScheme)
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address, such as 192.168.1.20:3000.' }))
  .transform((url) => new URL(url).origin);
