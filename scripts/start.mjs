// Runs the `chore-tracker` command from a checkout, with the same arguments.
import { existsSync } from 'node:fs';
import { bringUpToDate } from './lib/bundles.mjs';

await bringUpToDate();
if (existsSync('.env')) process.loadEnvFile();
// In this process rather than a child, so that signals and exit codes need no relaying.
await import('../dist/server/cli.mjs');
