// Runs the `chore-tracker` command from a checkout, with the same arguments.
import { existsSync } from 'node:fs';
import { bringUpToDate } from './lib/bundles.mjs';

// npm passes a signal only to its shell, and Debian's then dies without passing it on.
const shell = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  process.kill(process.pid, 'SIGTERM');
}, 200).unref();

await bringUpToDate();
if (existsSync('.env')) process.loadEnvFile();
// In this process rather than a child, so that signals and exit codes need no relaying.
await import('../dist/server/cli.mjs');
