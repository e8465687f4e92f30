import { launchImageLibraryAsync } from 'expo-image-picker';
import UPNG from 'upng-js';
import { pickPhotos } from '@/data/photos/pickPhotos.service';
import { openPhoneData } from '../support/renderApp';
import { decodedJpeg, files, opaqueImage } from './imageStandIn';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./imageStandIn').fileSystem);
jest.mock('expo-image-manipulator', () => require('./imageStandIn').manipulator);

async function pick(chosen) {
  const assets = Object.entries(chosen).map(([name, bytes]) => {
    files.set(`file:///cache/${name}`, bytes);
    return { uri: `file:///cache/${name}` };
  });
  launchImageLibraryAsync.mockResolvedValue({ assets });
  const picked = await pickPhotos(5);
  expect([...files.keys()].filter((uri) => !uri.includes('visit-photos'))).toEqual([]);
  return { ...picked, jpegs: [...files.values()].map(decodedJpeg) };
}

beforeAll(openPhoneData);
beforeEach(() => files.clear());

it('keeps an iPhone’s HEIC as a JPEG within the size limit, which the server can read', async () => {
  const { jpegs } = await pick({
    'IMG_1.HEIC': opaqueImage('heic', 3024, 4032),
    'IMG_2.heic': opaqueImage('heic', 800, 600),
  });
  expect(jpegs).toMatchObject([
    { width: 1200, height: 1600 },
    { width: 800, height: 600 },
  ]);
});

it('keeps the good photos when one file is no image', async () => {
  const good = opaqueImage('jpeg', 80, 60);
  const { ids, unreadableCount } = await pick({ 'a.jpg': good, 'b.jpg': Buffer.from('text'), 'c.jpg': good });
  expect([ids.length, unreadableCount]).toEqual([2, 1]);
});

it('puts a transparent PNG on white', async () => {
  const [clear, red, halfBlue] = [
    [0, 0, 0, 0],
    [255, 0, 0, 255],
    [0, 0, 255, 128],
  ];
  const rgba = Uint8Array.from(
    [...Array(9).fill([clear, red, halfBlue]), ...Array(9).fill([red, red, clear])].flat(2),
  );
  const { jpegs } = await pick({ 'logo.png': Buffer.from(UPNG.encode([rgba.buffer], 3, 18, 0)) });
  expect(jpegs[0].rows[0]).toEqual([
    [255, 255, 255],
    [255, 0, 0],
    [127, 127, 255],
  ]);
  expect(jpegs[0].rows[17]).toEqual([
    [255, 0, 0],
    [255, 0, 0],
    [255, 255, 255],
  ]);
});
