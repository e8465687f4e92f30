import type { JpegLimits } from './shrinkToJpeg';

export async function shrinkToJpeg(uri: string, { sidePx, quality }: JpegLimits): Promise<string> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, sidePx / Math.max(image.width, image.height));
  const sized = (side: number): number => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(sized(image.width), sized(image.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  // A JPEG would make transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}
