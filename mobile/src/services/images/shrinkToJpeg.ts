import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { bitmapOnWhite, hasTransparency } from './transparency';

export interface JpegLimits {
  sidePx: number;
  quality: number;
}

const MAY_BE_TRANSPARENT = /\.(png|webp|gif|avif)$/i;
/** Reading pixels in JavaScript is slow, so a thumbnail tells whether it is needed. Screenshots are PNGs too. */
const THUMBNAIL_PX = 128;

type Size = { width?: number; height?: number };

/** A decoded photo takes tens of megabytes, so it is released as soon as `work` is done. */
async function withImage<Result>(
  source: string | ImageRef,
  size: Size | undefined,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    if (size) context.resize(size);
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
}

function sizeWithin({ width, height }: ImageRef, side: number): Size | undefined {
  if (Math.max(width, height) <= side) return undefined;
  return width >= height ? { width: side } : { height: side };
}

async function pngOf(image: ImageRef): Promise<ArrayBuffer> {
  const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  return file.arrayBuffer().finally(() => file.delete());
}

/** Gives the address of a temporary JPEG of any image that the phone can read, HEIC included. */
export function shrinkToJpeg(uri: string, { sidePx, quality }: JpegLimits): Promise<string> {
  const save = async (image: ImageRef): Promise<string> =>
    (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;

  return withImage(uri, undefined, async (original) => {
    const size = sizeWithin(original, sidePx);
    const isTransparent =
      MAY_BE_TRANSPARENT.test(uri) &&
      hasTransparency(await withImage(original, sizeWithin(original, THUMBNAIL_PX), pngOf));
    if (!isTransparent) return withImage(original, size, save);

    // The phone's encoder makes transparent pixels black, and the manipulator can lay no ground beneath them.
    const opaque = new File(Paths.cache, `${Paths.basename(uri)}.bmp`);
    opaque.write(bitmapOnWhite(await withImage(original, size, pngOf)));
    return withImage(opaque.uri, undefined, save).finally(() => opaque.delete());
  });
}
