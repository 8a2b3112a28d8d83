// Writes the next migration for each database from the tables. Arguments go to drizzle-kit.
import { execFileSync } from 'node:child_process';

for (const dialect of ['sqlite', 'postgresql']) {
  execFileSync(process.execPath, ['node_modules/drizzle-kit/bin.cjs', 'generate', ...process.argv.slice(2)], {
    env: { ...process.env, DIALECT: dialect },
    stdio: 'inherit',
  });
}
