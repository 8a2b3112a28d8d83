import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { arrangeOn } from '@/tests/support/arrange';
import { startServerProcess } from '@/tests/support/serverProcess';

async function startInbox() {
  const unread = new Map<string, string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, accept) {
      unread.set(envelope.rcptTo[0].address, (await PostalMime.parse(await buffer(stream))).text);
      accept();
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://127.0.0.1:${socket.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    /** Waits for a new mail to that address, and returns its text. */
    async readMail(email: string) {
      await expect.poll(() => unread.has(email), `a mail to ${email}`).toBe(true);
      const text = unread.get(email);
      unread.delete(email);
      return text;
    },
  };
}

/** The server as people run it: SQLite in a folder, mail over SMTP, rate limits and the real clock. */
export async function startRealServer() {
  const inbox = await startInbox();
  const settings = { DATA_DIR: await mkdtemp(join(tmpdir(), 'chore-tracker-')), SMTP_URL: inbox.url };
  let server = await startServerProcess('serve', settings);

  return {
    ...arrangeOn(server.url, async (email) => (await inbox.readMail(email)).match(/token=([\w-]+)/)[1]),
    readMail: inbox.readMail,
    async restart() {
      await server.stop();
      server = await startServerProcess('serve', { ...settings, PORT: server.port });
    },
    async stop() {
      await server.stop();
      await inbox.stop();
      await rm(settings.DATA_DIR, { recursive: true });
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;
