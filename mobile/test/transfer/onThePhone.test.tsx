import { readdirSync, readFileSync } from 'node:fs';
import { KARLSTEJN, northOf } from '@castles/core/test/places';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { useSession } from '@/data/session/sessionStore';
import { addVisit, readVisits } from '@/data/visits/visitStore';
import { ExportScreen } from '@/features/transfer/screens/ExportScreen';
import { ImportScreen } from '@/features/transfer/screens/ImportScreen';
import { importReading } from '@/features/transfer/services/onDemand';
import { startOver, usePendingImport } from '@/features/transfer/services/pendingImport';
import { startTransfer } from '@/features/transfer/services/startTransfer.service';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { shareFile } from '@/services/files/shareFile';
import { openPhoneData, renderScreen } from '../support/renderApp';

const mockDisk = new Map();
const mockLibrary = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ assets: null })) }));
jest.mock('expo-file-system', () => {
  const { Buffer } = require('node:buffer');
  class Directory {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    inside = () => [...mockDisk.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.inside().length > 0;
    }
    create() {}
    delete = () => this.inside().forEach((uri) => mockDisk.delete(uri));
  }
  class File extends Directory {
    get size() {
      return mockDisk.get(this.uri).length;
    }
    create = () => mockDisk.set(this.uri, Buffer.alloc(0));
    write = (content, options) =>
      mockDisk.set(
        this.uri,
        Buffer.concat([...(options?.append ? [mockDisk.get(this.uri)] : []), Buffer.from(content)]),
      );
    open() {
      const readBytes = (length) =>
        new Uint8Array(mockDisk.get(this.uri).subarray(handle.offset, handle.offset + length));
      const handle = { offset: 0, readBytes, close() {} };
      return handle;
    }
  }
  return { Directory, File, FileMode: {}, Paths: { cache: 'file:///cache', document: 'file:///documents' } };
});
jest.mock('expo-media-library', () => ({
  AssetField: {},
  MediaType: {},
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Query: class {
    eq = () => this;
    exeForMetadata = async () =>
      [...mockLibrary.keys()].map((id) => ({ id, creationTime: Date.UTC(2005, 5, 10, 12, 30) }));
  },
  Asset: class {
    constructor(id) {
      this.getLocation = mockLibrary.get(id);
    }
  },
}));

const SLOW_MACHINE = { timeout: 20_000 };
const find = (role, name) => screen.findByRole(role, { name }, SLOW_MACHINE);
const press = async (name) => fireEvent.press(await find('button', name));

// As on Hermes. With Node's Buffer in sight, the parsers would take paths that no phone does.
beforeAll(() => void delete globalThis.Buffer);

beforeEach(() => {
  jest.clearAllMocks();
  startOver();
});

it('shares an archive as a file, and restores it from the copy that the picker makes', async () => {
  await openPhoneData();
  const fix = { ...northOf(KARLSTEJN, 120), accuracyM: 20 };
  const visit = { id: crypto.randomUUID(), monumentId: KARLSTEJN.id, method: 'gps', note: 'Pršelo', ...fix };
  await addVisit(phoneDatabase, 'guest', { ...visit, visitedAt: '2025-06-10T10:00:00Z' }, new Date());
  await renderScreen(ExportScreen);
  await press(/^Archive/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), SLOW_MACHINE);
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri, options.mimeType]).toEqual([
    expect.stringMatching(/^file:\/\/\/cache\/.*\/Castle-diary-[\d-]+\.zip$/),
    'application/zip',
  ]);

  screen.unmount();
  await phoneDatabase.run('DELETE FROM visits');
  const copy = 'file:///cache/DocumentPicker/copy';
  mockDisk.set(copy, mockDisk.get(uri));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'diary.zip', uri: copy }] });
  await renderScreen(ImportScreen);
  await press(/^Diary archive/);
  await press('Restore');
  await find('button', 'Open the diary');
  expect(await readVisits(phoneDatabase, 'guest', '')).toMatchObject([visit]);
  expect(mockDisk.has(copy)).toBe(false);
});

it('reads every kind of file with the text decoder of a phone, which knows only UTF-8', async () => {
  const assets = readdirSync(`${__dirname}/fixtures`).map((name) => ({ name, uri: `file:///cache/${name}` }));
  for (const { name, uri } of assets) mockDisk.set(uri, readFileSync(`${__dirname}/fixtures/${name}`));
  getDocumentAsync.mockResolvedValueOnce({ assets });
  await importReading().readChosenFiles(async () => {});
  const { findings } = usePendingImport.getState().current;
  expect(findings.map(({ monument, date, note }) => [monument.name, date.datePrecision, note])).toEqual([
    ['Karlštejn', 'time', undefined],
    ['Křivoklát', 'month', 's dětmi'],
    ['Kost', 'time', undefined],
    ['Žleby', 'year', 'příliš žluťoučký'],
    ['Pernštejn', 'day', 'déšť'],
  ]);
});

it('finds visits in the photo library, though one photo cannot be read', async () => {
  mockLibrary.set('ph://castle', async () => ({ latitude: KARLSTEJN.lat, longitude: KARLSTEJN.lon }));
  mockLibrary.set('ph://screenshot', async () => null);
  mockLibrary.set('ph://gone', () => Promise.reject(new Error('Asset not found')));
  await renderScreen(ImportScreen);
  await press(/^Photo library/);
  await find('button', 'Add 1 visit');
  expect(screen.getByText(/^Photos without a position: 2\./)).toBeTruthy();
});

it('offers the settings when the library is not allowed', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen(ImportScreen);
  await press(/^Photo library/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

it('asks Android for positions before photos are picked', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await renderScreen(ImportScreen);
  await press(/^Chosen photos/);
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalled(), SLOW_MACHINE);
  await act(async () => platform.restore());
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, ['photo']);
  expect(requestPermissionsAsync.mock.invocationCallOrder[0]).toBeLessThan(
    getDocumentAsync.mock.invocationCallOrder[0],
  );
});

it('leaves no file behind after a failure, or once its account has left the phone', async () => {
  const failing = async (write) => (write(Uint8Array.of(1)), Promise.reject(new Error('ENOSPC')));
  await expect(shareFile({ name: 'a', kind: 'zip', content: failing })).rejects.toThrow('ENOSPC');
  expect([mockDisk.size, shareAsync.mock.calls.length]).toEqual([0, 0]);

  startTransfer();
  useSession.setState({ user: { id: 'me' } });
  await shareFile({ name: '../Léto: Šumava', kind: 'gpx', content: '<gpx/>' });
  expect([...mockDisk.keys()]).toEqual(['file:///cache/shared-files/Leto-Sumava.gpx']);
  useSession.setState({ user: null });
  expect(mockDisk.size).toBe(0);
});
