import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, describe, expect, test } from 'vitest';
import { readCommand } from '../../src/curator/commandLine';
import { decimalCell } from '../../src/curator/frame/cells';
import { PoliteHttp } from '../../src/curator/frame/politeHttp';
import { ReplyCache } from '../../src/curator/frame/replyCache';
import { curatorSettings } from '../../src/curator/frame/settings';
import { column, optionalColumn, readWholeSpreadsheet } from '../../src/curator/frame/spreadsheet';
import { folderWith, startMockService } from './support/curate';

const cleanUps = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

function folder(files) {
  const { path, remove } = folderWith(files);
  cleanUps.push(remove);
  return path;
}

describe('the HTTP layer', () => {
  async function caller(answer, env = {}) {
    const service = await startMockService(answer);
    cleanUps.push(service.close);
    const settings = curatorSettings.parse({
      CURATOR_CONTACT: 'a@example.org',
      CURATOR_PAUSE_MS: 0,
      CURATOR_RETRY_MS: 1,
      ...env,
    });
    const http = new PoliteHttp(settings, new ReplyCache(folder()), () => undefined);
    return {
      requests: service.requests,
      get: (path = '') => http.request({ url: `${service.url}/${path}`, parse: String }),
    };
  }

  test('waits as long as Retry-After asks', async () => {
    const times = [];
    const { get } = await caller(() =>
      times.push(Date.now()) === 1 ? { status: 429, headers: { 'retry-after': '1' } } : { body: 'ok' },
    );
    expect(await get()).toBe('ok');
    expect(times[1] - times[0]).toBeGreaterThanOrEqual(990);
  });

  test.each([
    [{ status: 503 }, 4, /answered 503/],
    [{ status: 404 }, 1, /answered 404/],
    [{ status: 429, headers: { 'retry-after': '86400' } }, 1, /asks for a wait of 86400 s/],
  ])('gives up on %j after %i calls', async (reply, calls, message) => {
    const { get, requests } = await caller(() => reply);
    await expect(get()).rejects.toThrow(message);
    expect(requests).toHaveLength(calls);
  });

  test('gives up on silence', async () => {
    const { get } = await caller(() => new Promise(() => undefined), { CURATOR_TIMEOUT_MS: 30 });
    await expect(get()).rejects.toThrow('did not answer in time');
  });

  test('makes one call at a time, with a pause between', async () => {
    const spans = [];
    const answer = async () => {
      const start = Date.now();
      await sleep(10);
      spans.push([start, Date.now()]);
      return {};
    };
    const { get } = await caller(answer, { CURATOR_PAUSE_MS: 50 });
    await Promise.all(['a', 'b', 'c'].map(get));
    for (const index of [1, 2]) expect(spans[index][0] - spans[index - 1][1]).toBeGreaterThanOrEqual(45);
  });

  test('calls nobody without a contact', async () => {
    const { get, requests } = await caller(() => ({}), { CURATOR_CONTACT: undefined });
    await expect(get()).rejects.toThrow('set CURATOR_CONTACT');
    expect(requests).toEqual([]);
  });
});

test.each([
  'name,price\n"Brána, dolní",1.5',
  'Název;Price\r\nBrána, dolní;1,5\r\n',
  'sep=;\nCeník, leden\n\n PRICE ; NÁZEV ;\n1,50;"Brána, dolní";\n;;\n',
  'název\tprice\rBra\u0301na, dolní\t1,5',
  'name|price\nname|price\nBrána, dolní|+1.5',
])('the spreadsheet %j reads as the clean one does', (text) => {
  const columns = { name: column(['name', 'název']), price: optionalColumn(['price'], decimalCell(0, 10)) };
  const rows = readWholeSpreadsheet({ name: 'a.csv', text: () => text }, columns);
  expect(rows.map(({ values }) => values)).toEqual([{ name: 'Brána, dolní', price: 1.5 }]);
});

describe('the command line', () => {
  test("a file's licence comes from --sources, then sources.csv, then --licence", () => {
    const from = folder({
      'a/one.txt': '',
      'a/two.txt': '',
      'a/unlicensed.txt': '',
      'other.txt': '',
      'a/sources.csv': 'file,author,licence\none.txt,Inside,CC0\ntwo.txt,Inside,CC0\nunlicensed.txt,Inside,',
    });
    const sources = `${folder({ 'list.csv': 'file,author,licence\na/two.txt,Beside,CC0' })}/list.csv`;
    const command = readCommand([
      'catalogue',
      '--from',
      from,
      '--sources',
      sources,
      '--licence',
      'CC0',
      '--author',
      'Flag',
    ]);
    const authors = command.folder.files(/./).map((file) => command.folder.creditOf(file)?.author);
    expect(authors).toEqual(['Inside', 'Beside', undefined, 'Flag']);
  });

  test('a mistake is named', () => {
    expect(() => readCommand(['catalog'])).toThrow('There is no job "catalog"');
    expect(() => readCommand(['--dryrun'])).toThrow("Unknown option '--dryrun'");
    expect(() => readCommand(['catalogue', '--out', 'x'])).toThrow('--out is no option of catalogue');
    expect(() => readCommand(['--from', `${folder()}/absent`])).toThrow('there is no folder');
    expect(() => readCommand(['--from', folder({ 'notes.md': '' })])).toThrow('No job finds a file');
  });
});
