// The phone's files and image codecs. PNG and BMP are real; a HEIC or JPEG is a description in JSON.
import UPNG from 'upng-js';

export const files = new Map();

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

class Entry {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return files.has(this.uri);
  }
  create() {}
  write = (bytes) => files.set(this.uri, Buffer.from(bytes));
  bytes = async () => Uint8Array.from(files.get(this.uri));
  arrayBuffer = async () => (await this.bytes()).buffer;
  delete = () => files.delete(this.uri);
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: {
    cache: { uri: 'file:///cache' },
    document: { uri: 'file:///documents' },
    basename: (uri) => uri.split('/').pop(),
  },
};

export const opaqueImage = (format, width, height, rows?) =>
  Buffer.from(JSON.stringify({ format, width, height, rows }));

export function decodedJpeg(bytes) {
  const image = JSON.parse(bytes);
  expect(image.format).toBe('jpeg');
  return image;
}

const grid = (width, height, pixelAt) =>
  Array.from({ length: height }, (_, y) => Array.from({ length: width }, (_, x) => pixelAt(x, y)));

function decode(bytes) {
  if (bytes.toString('latin1', 1, 4) === 'PNG') {
    const png = UPNG.decode(Uint8Array.from(bytes).buffer);
    const rgba = [...new Uint8Array(UPNG.toRGBA8(png)[0])];
    return { ...png, rows: grid(png.width, png.height, () => rgba.splice(0, 4)) };
  }
  if (bytes.toString('latin1', 0, 2) !== 'BM') return JSON.parse(bytes);
  const [length, start, width, height] = [2, 10, 18, 22].map((at) => bytes.readInt32LE(at));
  expect([length, bytes.readInt16LE(26), bytes.readInt16LE(28)]).toEqual([bytes.length, 1, 24]);
  const stride = (width * 3 + 3) & ~3;
  const pixelAt = (x, y) =>
    [...bytes.subarray(start + (height - 1 - y) * stride + x * 3).subarray(0, 3)].reverse();
  return { width, height, rows: grid(width, height, pixelAt) };
}

/** As on Android, a JPEG makes transparent pixels black. */
function encode({ width, height, rows }, format) {
  if (format === 'png')
    return Buffer.from(UPNG.encode([Uint8Array.from(rows.flat(2)).buffer], width, height, 0));
  const onBlack = ([red, green, blue, alpha = 255]) =>
    [red, green, blue].map((value) => (value * alpha) / 255);
  return opaqueImage(
    format,
    width,
    height,
    rows?.map((row) => row.map(onBlack)),
  );
}

let saved = 0;

function manipulate(source) {
  let size;
  return {
    resize: (wanted) => (size = wanted),
    release() {},
    async renderAsync() {
      const { width, height, rows } = typeof source === 'string' ? decode(files.get(source)) : source;
      const scale = size ? size.width / width || size.height / height : 1;
      const image = { width: width * scale, height: height * scale, rows };
      async function saveAsync({ format }) {
        const uri = `file:///cache/saved-${saved++}.${format}`;
        files.set(uri, encode(image, format));
        return { uri };
      }
      return { ...image, saveAsync, release() {} };
    },
  };
}

export const manipulator = { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate } };
