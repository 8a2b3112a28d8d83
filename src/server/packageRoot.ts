import { fileURLToPath } from 'node:url';

// This file and the bundled server both sit two folders below the package's root.
export const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));
