import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const BLUE = '#2563EB';

/** A tower on a 100-unit square, with the diary's check cut out of it. */
const tower = (fill: string, check: string): string => `
  <path fill="${fill}" stroke="${fill}" stroke-width="2" stroke-linejoin="round"
    d="M26 20h11v8h7.500v-8h11v8H63v-8h11v19l-6 6 3 35H29l3-35-6-6z"/>
  <path d="M41 60l7 7 12-14" fill="none" stroke="${check}" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>`;

const ground = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

const PICTURES: Record<string, [pixels: number, drawing: string]> = {
  icon: [1024, ground(0) + tower('#fff', BLUE)],
  // Android masks an adaptive icon down to its middle two thirds.
  'icon-foreground': [1024, `<g transform="translate(17 17) scale(.66)">${tower('#fff', BLUE)}</g>`],
  splash: [512, tower(BLUE, '#fff')],
  favicon: [48, ground(22) + tower('#fff', BLUE)],
};

await mkdir('mobile/assets', { recursive: true });
for (const [name, [pixels, drawing]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`mobile/assets/${name}.png`);
}
