import sharp from 'sharp';
import { ART_BOX, type Layer } from '@/components/ui/symbolArt';

/** A symbol as SVG markup, with its top left corner at `x`, `y`. */
export function svgOf(layers: readonly Layer[], side: number, x = 0, y = 0): string {
  const paths = layers.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, opacity = 1 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" x="${x}" y="${y}" width="${side}" height="${side}"
    viewBox="0 0 ${ART_BOX} ${ART_BOX}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
}

export function pngOf(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).png({ palette: true, dither: 0 }).toBuffer();
}
