import { installIfMissing } from './lib/install.mjs';

await installIfMissing();
