import { describe, expect, test } from 'vitest';
import { distanceM } from '../../src/geo';
import { readFiles } from '../../src/transfer/readFiles';
import { writeGpx } from '../../src/transfer/writeGpx';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../places';
import { lineOf, linesIn, problemWith, read } from './reading';
import { context, fileOf, gpxOf, gpxPoint, named, photoAt, trackOf } from './samples';

const KOST = named('Kost');
const at = (minute, day = 10) => `2005-06-${day}T12:${minute}:00Z`;
const point = (metres, time, extra?) => gpxPoint('trkpt', northOf(KARLSTEJN, metres), time, extra);
const track = (...segments) => gpxOf(trackOf(...segments));
const PASSED = ['Karlštejn | 2005-06-10 14:30'];

/** Two monuments 100 to 250 m apart. */
const isBeside = (one, other) => distanceM(one, other) > 100 && distanceM(one, other) < 250;
const ONE = STARTER_MONUMENTS.find((one) => STARTER_MONUMENTS.some((other) => isBeside(one, other)));
const NEIGHBOUR = STARTER_MONUMENTS.find((other) => isBeside(ONE, other));

describe('tracks', () => {
  test('a monument within 300 m counts, at the time of the closest point', async () => {
    expect(
      await linesIn(track([point(900, at(10)), point(250, at(20)), point(40, at(30)), point(280, at(40))])),
    ).toEqual(PASSED);
    expect(await linesIn(track([point(299, at(30))]))).toEqual(PASSED);
    expect(await linesIn(track([point(900, at(10)), point(301, at(30))]))).toEqual([]);
  });

  test.each([
    ['Strava', gpxOf(`<metadata><time>${at(10, 11)}</time></metadata>${trackOf([point(50, at(30))])}`)],
    [
      'Garmin',
      track([
        point(
          50,
          '2005-06-10T12:30:00.000Z',
          '<extensions><ns3:TrackPointExtension><ns3:hr>98</ns3:hr></ns3:TrackPointExtension></extensions>',
        ),
      ]),
    ],
    ['a zone', track([point(50, '2005-06-10T14:30:00+02:00')])],
    ['no zone', track([point(50, '\n 2005-06-10T12:30:00 ')])],
    ['prefixes', track([point(50, at(30))]).replace(/<(\/?)(\w)/g, '<$1g:$2')],
    ['UTF-16', Buffer.from(`\ufeff${track([point(50, at(30))])}`, 'utf16le')],
    ['a waypoint', gpxOf(gpxPoint('wpt', northOf(KARLSTEJN, 80), at(30), '<name><![CDATA[A & B]]></name>'))],
    [
      'a waypoint without a time, on a track',
      gpxOf(gpxPoint('wpt', KARLSTEJN) + trackOf([point(50, at(30))])),
    ],
  ])('%s', async (_, content) => expect(await linesIn(content)).toEqual(PASSED));

  test('a simplified track is followed between its points, but not across a pause', async () => {
    expect(await linesIn(track([point(-400, at(20)), point(440, at(41))]))).toEqual([
      expect.stringMatching(/^Karlštejn \| 2005-06-10 14:(29|30)$/),
    ]);
    expect(await linesIn(track([point(-400, at(20))], [point(400, at(40))]))).toEqual([]);
    expect(await linesIn(track([point(-1100, at(20)), point(1100, at(40))]))).toEqual([]);
  });

  test('each day in Prague is a visit of its own', async () => {
    const days = track([point(50, at(30))], [point(50, '2005-06-10T22:30:00Z')]);
    expect(await linesIn(days)).toEqual([...PASSED, 'Karlštejn | 2005-06-11 00:30']);
  });

  test('a planned route has no day', async () => {
    for (const planned of [
      track([point(50)]),
      gpxOf(`<rte>${gpxPoint('rtept', KARLSTEJN)}</rte>`),
      track([point(50, '1970-01-01T00:10:00Z')]),
    ])
      expect(await linesIn(planned)).toEqual(['Karlštejn | missing']);
  });

  test('a track passes neighbours too, while our own waypoint means one monument', async () => {
    const monumentsIn = async (gpx) => (await read(gpx)).findings.map(({ monument }) => monument);
    expect(await monumentsIn(track([gpxPoint('trkpt', ONE, at(30))]))).toEqual(
      expect.arrayContaining([ONE, NEIGHBOUR]),
    );
    const exported = writeGpx('<Deník>', [{ ...ONE, time: at(30), description: 'a & b\u0001 </desc>' }]);
    expect(await monumentsIn(exported)).toEqual([ONE]);
  });

  test('a damaged file names the line', async () => {
    const whole = track([point(900, at(10)), point(50, at(30))]);
    expect(await problemWith(whole.slice(0, -40))).toMatchObject({ kind: 'damagedGpx', row: 4 });
    expect(await problemWith(whole.replace(/lat="\d+\./, 'lat="49,'))).toMatchObject({
      kind: 'badPosition',
      row: 3,
    });
    expect(await problemWith(whole.replace(at(30), '10/6/2005'))).toMatchObject({
      kind: 'badTime',
      row: 4,
      value: '10/6/2005',
    });
  });
});

describe('photos', () => {
  const readAll = async (contents) =>
    readFiles(
      (await Promise.all(contents)).map((content, index) => fileOf(`${index}`, content)),
      context,
    );

  test.each(['jpeg', 'png', 'webp', 'avif'])('the tags of a %s are read', async (format) => {
    expect(await linesIn(await photoAt(KARLSTEJN, '2005:06:10 14:30:00', { format }))).toEqual(PASSED);
  });

  test("a camera's own zone is honoured, and a blank date asks for the day", async () => {
    expect(await linesIn(await photoAt(KARLSTEJN, '2005:06:10 08:30:00', { offset: '-04:00' }))).toEqual(
      PASSED,
    );
    expect(await linesIn(await photoAt(KARLSTEJN, '0000:00:00 00:00:00'))).toEqual(['Karlštejn | missing']);
  });

  test('they make one visit for each monument and day, with five from all over it', async () => {
    const { findings, ...counts } = await readAll([
      ...Array.from({ length: 10 }, (_, minute) =>
        photoAt(northOf(KARLSTEJN, 20 * minute), `2005:06:10 14:3${minute}:00`),
      ),
      photoAt(KARLSTEJN, '2005:06:11 09:00:00'),
      photoAt(KOST, '2005:06:11 16:00:00'),
      photoAt(northOf(KARLSTEJN, 400), '2005:06:10 15:00:00'),
      photoAt(null, '2005:06:10 15:00:00'),
      Buffer.from('ffd8ffe1ffff45', 'hex'),
      track([point(50, at(45))]),
    ]);
    expect(findings.map((finding) => [lineOf(finding), finding.photos])).toEqual([
      [...PASSED, ['0', '2', '4', '6', '8']],
      ['Karlštejn | 2005-06-11 09:00', ['10']],
      ['Kost | 2005-06-11 16:00', ['11']],
    ]);
    expect(counts).toEqual({ photosElsewhere: 1, photosWithoutPosition: 2 });
  });
});
