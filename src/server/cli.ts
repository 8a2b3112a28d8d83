import { existsSync, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { instantAt } from '@/domain/days/zone';
import { buildApp } from './app';
import { printingMailer, smtpMailer } from './auth/mailer';
import { openDatabase } from './db/open';
import { buildDemoApp } from './demo/app';
import { readSettings, type Settings } from './settings';

const HELP = `Usage: chore-tracker [serve | demo]

  serve  Serve the API and the web app (the default).
  demo   Serve a sample household from memory. Anyone can sign in as anyone, and nothing is kept.

Settings come from the environment or from a .env file in the current folder:
HOST, PORT, PUBLIC_URL, DATA_DIR, DATABASE_URL, SMTP_URL, MAIL_FROM and TRUST_PROXY.
The package's .env.example explains each.`;

async function openStoredDatabase({ DATABASE_URL, DATA_DIR }: Settings) {
  if (DATABASE_URL) return openDatabase({ url: DATABASE_URL });
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return openDatabase({ file: join(DATA_DIR, 'chores.sqlite') });
}

async function run(command: 'serve' | 'demo') {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings(process.env);
  const { HOST, PORT, PUBLIC_URL, SMTP_URL, MAIL_FROM, TRUST_PROXY, WEB_DIR } = settings;
  const shared = { publicUrl: PUBLIC_URL, webDir: resolve(WEB_DIR), trustProxy: TRUST_PROXY };
  const database = await (command === 'demo'
    ? openDatabase({ file: ':memory:' })
    : openStoredDatabase(settings));
  const mailer = SMTP_URL ? smtpMailer(SMTP_URL, MAIL_FROM) : printingMailer;
  const clock = { now: () => instantAt(Date.now()) };
  const app = await (command === 'demo'
    ? buildDemoApp({ ...shared, database })
    : buildApp({ ...shared, database, mailer, clock, rateLimits: true }));

  await app.listen({ host: HOST, port: PORT });
  console.log(`Chore Tracker${command === 'demo' ? ' (demo)' : ''} is ready at ${PUBLIC_URL}`);
  if (command === 'serve' && !SMTP_URL)
    console.log('SMTP_URL is not set, so sign-in links are printed here.');
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= app.close().then(() => database.close())));
  }
}

const [command = 'serve'] = process.argv.slice(2);
if (command === 'serve' || command === 'demo') {
  run(command).catch((error: NodeJS.ErrnoException) => {
    const cause =
      error.code === 'EADDRINUSE' ? 'the port is taken. Set PORT to another.' : error.message || error.code;
    console.error(`Chore Tracker could not start: ${cause}`);
    process.exit(1);
  });
} else {
  console.log(HELP);
  process.exitCode = ['--help', '-h', 'help'].includes(command) ? 0 : 1;
}
