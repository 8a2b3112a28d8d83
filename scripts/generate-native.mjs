// Writes the android/ and ios/ projects. Arguments go to `expo prebuild`.
import { readFileSync, writeFileSync } from 'node:fs';
import { installIfMissing } from './lib/install.mjs';
import { expo, step } from './lib/steps.mjs';

await installIfMissing();

// Prebuild copies Expo and React Native into `dependencies`, where every server install would get them.
const manifest = readFileSync('package.json');
process.on('exit', () => writeFileSync('package.json', manifest));

await step('Generating the native projects', () =>
  expo(['prebuild', '--no-install', ...process.argv.slice(2)]),
);
