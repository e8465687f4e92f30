import sharp from 'sharp';

/** A plain picture; finish it with `.jpeg()` or `.png()` and `.toBuffer()`. */
export const picture = (width = 64, height = 48, background = '#2563eb') =>
  sharp({ create: { width, height, channels: 3, background } });
