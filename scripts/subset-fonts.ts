// Writes the web app's fonts to public/fonts. Run from the project's root: npx tsx scripts/subset-fonts.ts
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { SOLID_ICONS } from '../src/mobile/theme/solidIcons';

const INTER = 'node_modules/@expo-google-fonts/inter';
const ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT = 'public/fonts';

const range = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));

const LATIN = range(0x20, 0x7e) + range(0xa0, 0x17f) + 'ȘșȚț–—‘’“”•…€←↑→↓−';

async function writeSubset(source: string, characters: string, name: string) {
  const font = await subsetFont(await readFile(source), characters, { targetFormat: 'woff2' });
  await writeFile(`${OUTPUT}/${name}.woff2`, font);
}

async function main() {
  for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
    await writeSubset(`${INTER}/${weight}/Inter_${weight}.ttf`, LATIN, `inter-${parseInt(weight)}`);
  }
  await copyFile(`${INTER}/LICENSE_FONT`, `${OUTPUT}/inter-licence.txt`);

  const glyphs: Record<string, number> = JSON.parse(
    await readFile(`${ICONS}/glyphmaps/Ionicons.json`, 'utf8'),
  );
  const solid = new Set<string>(SOLID_ICONS);
  const codePoints = Object.entries(glyphs)
    .filter(([name]) => name.endsWith('-outline') || solid.has(name))
    .map(([, codePoint]) => codePoint);
  await writeSubset(`${ICONS}/Fonts/Ionicons.ttf`, String.fromCodePoint(...codePoints), 'ionicons');
}

void main();
