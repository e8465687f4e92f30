import UPNG from 'upng-js';

const BMP_HEADER_BYTES = 54;

function pixelsOf(png: ArrayBuffer): { width: number; height: number; rgba: Uint8Array } {
  const image = UPNG.decode(png);
  return { width: image.width, height: image.height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0] ?? []) };
}

export function hasTransparency(png: ArrayBuffer): boolean {
  return pixelsOf(png).rgba.some((value, at) => at % 4 === 3 && value < 255);
}

/** The PNG on a white ground, as a 24-bit BMP: every phone reads that, and it needs no compressing. */
export function bitmapOnWhite(png: ArrayBuffer): Uint8Array {
  const { width, height, rgba } = pixelsOf(png);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bitmap = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const onePlaneOf24Bits = (24 << 16) | 1;
  const header = Uint32Array.of(bitmap.length, 0, BMP_HEADER_BYTES, 40, width, height, onePlaneOf24Bits);
  bitmap.set([0x42, 0x4d, ...new Uint8Array(header.buffer)]);

  for (let row = 0; row < height; row++) {
    // Rows run from the bottom up, and colours from blue to red.
    let to = BMP_HEADER_BYTES + (height - 1 - row) * rowBytes;
    for (let from = row * width * 4; from < (row + 1) * width * 4; from += 4) {
      const opacity = (rgba[from + 3] ?? 0) / 255;
      for (let channel = 2; channel >= 0; channel--)
        bitmap[to++] = 255 - (255 - (rgba[from + channel] ?? 0)) * opacity;
    }
  }
  return bitmap;
}
