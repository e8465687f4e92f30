import { mkdir, rm, writeFile } from 'node:fs/promises';
import { sizeOnMap, SYMBOL_ART, type SymbolName } from '@/components/ui/symbolArt';
import { contactSheet } from './contactSheet';
import { pngOf, svgOf } from './draw';

const DIRECTORY = 'mobile/assets/markers';
const DENSITIES = { '': 1, '@2x': 2, '@3x': 3 };
const names = Object.keys(SYMBOL_ART) as SymbolName[];

await rm(DIRECTORY, { recursive: true, force: true });
await mkdir(DIRECTORY, { recursive: true });
for (const name of names) {
  for (const [suffix, density] of Object.entries(DENSITIES)) {
    const svg = svgOf(SYMBOL_ART[name], sizeOnMap(name) * density);
    await writeFile(`${DIRECTORY}/${name}${suffix}.png`, await pngOf(svg));
  }
}

// Metro bundles an image only where it sees the path spelled out.
const entries = names.map(
  (name) => `  ${name.includes('-') ? `'${name}'` : name}: require('./${name}.png'),\n`,
);
await writeFile(
  `${DIRECTORY}/index.ts`,
  `// Made by \`npm run markers\`.
/* eslint-disable @typescript-eslint/no-require-imports */
export const MARKER_IMAGES = {
${entries.join('')}};
`,
);

await mkdir('docs/images', { recursive: true });
await writeFile('docs/images/markers.png', await pngOf(contactSheet(2)));
