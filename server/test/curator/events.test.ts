import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pragueClock } from '@castles/core/pragueTime';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { momentCell } from '../../src/curator/events/dateCells';
import { events } from '../../src/db/schema/events';
import { openTestDatabase } from '../support/testDatabase';
import { curate, folderWith, startMockService } from './support/curate';

const fixture = (name) => readFileSync(new URL(`fixtures/events/${name}`, import.meta.url), 'utf8');
const now = () => new Date('2027-06-01T10:00:00Z');
const LICENCE = ['--licence', 'CC0 1.0', '--author', 'Sample author'];

let database;
beforeAll(async () => void (database = await openTestDatabase()));
beforeEach(async () => void (await database.db.delete(events)));
afterAll(() => database.close());

async function importFiles(files, options = LICENCE) {
  const folder = folderWith(files);
  try {
    return await curate(database.db, ['events', '--from', folder.path, ...options], {}, now);
  } finally {
    folder.remove();
  }
}

const rows = () => database.db.select().from(events).orderBy(events.startsAt, events.title);
const clock = (instant) => pragueClock(instant).format('MM-DD HH:mm');
const stored = async () =>
  (await rows()).map(
    (row) => `${clock(row.startsAt)} ${clock(row.endsAt)} ${row.timing} ${row.monumentId} ${row.title}`,
  );

const calendarOf = (...bodies) =>
  `BEGIN:VCALENDAR\r\n${bodies.map((body, index) => `BEGIN:VEVENT\nUID:${index}\nSUMMARY:Sample ${index}\n${body}\nEND:VEVENT\n`).join('')}END:VCALENDAR`;

const SHEET = [
  '06-10 19:00 06-10 21:30 exact Q266698 Sample noční prohlídka',
  '06-25 00:00 06-28 00:00 allDay Q916931 Sample jarmark',
  '07-03 14:00 07-04 00:00 openEnded Q2243703 Sample šermíři',
];

describe("a curator's sheet", () => {
  it('gives the same events as Czech Excel saves it', async () => {
    await importFiles({ 'events.csv': fixture('events.csv') });
    expect(await stored()).toEqual(SHEET);
    const czech = [
      '\ufeffAkce na léto;;;',
      'NÁZEV;Památka;Obec;Začátek;Konec;Popis',
      'Sample noční prohlídka;hrad Karlstejn;;10. 6. 2027 19:00;10.06.2027 21.30;Sample text, with a comma',
      ';;;;;',
      'Sample jarmark;Cimburk;Koryčany;25. června 2027;27.06.2027 0:00;',
      'Sample šermíři;Zámek Telč;;3.7.2027 14:00;;Sample text',
    ];
    expect((await importFiles({ 'events.csv': czech.join('\r\n') })).output).toContain('Nothing changed.');
  });

  it.each([
    ['Státní zámek Vranov', 'Q1417125'],
    ['Zámek Slavkov, Slavkov u Brna', 'Q1418278'],
    ['Zámek Hluboká', 'Q2142483'],
    ['hrad a zámek Bečov', 'Q13217210'],
    ['Hrad Helfštejn', 'Q1012308'],
  ])('knows %j as Search does', async (name, id) => {
    await importFiles({ 'events.csv': `title;monument;start\nSample;${name};1. 7. 2027` });
    expect(await rows()).toMatchObject([{ monumentId: id }]);
  });

  it('reads Windows-1250', async () => {
    const sheet =
      'N\xe1zev;Pam\xe1tka;Za\xe8\xe1tek\r\nSample \x9aerm\xed\xf8i;Z\xe1mek Tel\xe8;3.7.2027 14:00\r\n';
    await importFiles({ 'events.csv': Buffer.from(sheet, 'latin1') });
    expect(await stored()).toEqual([SHEET[2]]);
  });

  it.each([
    ['events.csv', 'title,monument,start\n'],
    ['events.ics', calendarOf()],
  ])('keeps the events of an emptied %s until the loss is accepted', async (name, emptied) => {
    await importFiles({ [name]: fixture(name) });
    const before = await stored();
    expect((await importFiles({ [name]: emptied })).failures).toEqual([
      expect.stringContaining('--accept-losses'),
    ]);
    expect(await stored()).toEqual(before);
    await importFiles({ [name]: emptied }, [...LICENCE, '--accept-losses']);
    expect(await stored()).toEqual([]);
  });

  it('updates on a second import, and never doubles, even under another name', async () => {
    const sheet = fixture('events.csv');
    await importFiles({ 'events.csv': sheet });
    const { lists } = await importFiles({
      'events.csv': sheet.replace('06-10', '06-11').replace(/text\n$/, 'new\n'),
    });
    expect([lists.Added.length, lists.Changed.length, lists.Removed.length, (await rows()).length]).toEqual([
      1, 1, 1, 3,
    ]);
    await importFiles({ 'events.csv': sheet, 'copy.csv': sheet });
    expect(await stored()).toEqual(SHEET);
    await curate(database.db, ['events', '--forget', 'copy.csv']);
    expect(await stored()).toEqual([]);
  });

  it('names each wrong row, and keeps the old events', async () => {
    await importFiles({ 'events.csv': fixture('events.csv') });
    const wrong = [
      'A,Cimburk,1. 7. 2027,',
      'B,Loket,31. 6. 2027,',
      'C,Loket,06/07/2027,',
      'D,Loket,2. 7. 2027,1. 7. 2027',
      'E,Nikde,1. 7. 2027,',
    ];
    const { failures } = await importFiles({
      'events.csv': ['title,monument,start,end', ...wrong].join('\n'),
    });
    for (const cause of [
      /row 2: .*Q916931.* or Q10815830/,
      /row 3: .*no day/,
      /row 4: .*month first/,
      /row 5: it ends before/,
      /row 6: no monument/,
    ]) {
      expect(failures[0]).toMatch(cause);
    }
    expect(await stored()).toEqual(SHEET);
  });

  it.each([
    '25. 6. 2027 18:00',
    '25.06.27 18.00',
    '25/06/2027 18:00',
    '6/25/2027 6:00 PM',
    '2027-06-25T16:00:00Z',
    '2027-06-25T18:00+02:00',
    '25. června 2027 v 18 h',
    'Jun 25, 2027 18:00',
  ])('reads %s', (text) => expect(momentCell(text).instant.toISOString()).toBe('2027-06-25T16:00:00.000Z'));

  it('takes nothing without a licence, or in a dry run', async () => {
    const files = { 'events.csv': fixture('events.csv') };
    expect((await importFiles(files, [])).lists['Dropped: no licence']).toHaveLength(1);
    expect((await importFiles(files, [...LICENCE, '--dry-run'])).lists.Added).toHaveLength(3);
    expect(await stored()).toEqual([]);
  });
});

describe('iCalendar', () => {
  it('repeats by the Prague clock, with excepted, moved and cancelled dates', async () => {
    await importFiles({ 'events.ics': fixture('events.ics') });
    expect(await stored()).toEqual([
      '06-25 00:00 06-28 00:00 allDay Q940492 Sample jarmark',
      '10-10 19:00 10-10 21:00 exact Q266698 Sample noční prohlídka',
      '10-25 18:00 10-25 19:00 exact Q266698 Sample noční prohlídka',
      '11-07 19:00 11-07 21:00 exact Q266698 Sample noční prohlídka',
    ]);
    expect((await rows())[1].description).toBe('Sample text, folded over two lines');
  });

  const ALL_DAY = 'DTSTART;VALUE=DATE:20270701';
  const WINDOWS = 'TZID=Central Europe Standard Time';
  const DAILY = 'RRULE:FREQ=DAILY';
  it.each([
    [ALL_DAY, `${DAILY};COUNT=3\nEXDATE;${WINDOWS}:20270702T000000`, [1, 3]],
    [ALL_DAY, `${DAILY};COUNT=3\nEXDATE:20270630T220000Z,20270701T220000Z`, [3]],
    [ALL_DAY, `${DAILY};COUNT=3\nEXDATE;TZID=W. Europe Standard Time:20270702T000000`, [1, 3]],
    [ALL_DAY, `${DAILY};INTERVAL=3;COUNT=3\nEXDATE;VALUE=DATE:20270702,20270703,20270704`, [1, 7]],
    [ALL_DAY, 'RDATE;VALUE=DATE:20270705\nEXDATE;VALUE=DATE:20270701', [5]],
    ['DTSTART:20270701T100000', `${DAILY};COUNT=3\nEXDATE:20270702T080000Z`, [1, 3]],
    ['DTSTART:20270630T223000Z', `${DAILY};COUNT=3\nEXDATE;VALUE=DATE:20270702`, [1, 3]],
    [ALL_DAY, `${DAILY};UNTIL=20270702T220000Z`, [1, 2, 3]],
    [ALL_DAY, `${DAILY};UNTIL=20270702T215959Z`, [1, 2]],
    [ALL_DAY, `${DAILY};UNTIL=20270702T235959Z`, [1, 2]],
    ['DTSTART:20270701T100000', `${DAILY};UNTIL=20270702T080000Z`, [1, 2]],
    [`DTSTART;${WINDOWS}:20270701T100000`, `${DAILY};UNTIL=20270702`, [1, 2]],
  ])('ends and interrupts a series from %s by %j', async (start, rule, days) => {
    await importFiles({ 'Q940492.ics': calendarOf(`${start}\n${rule}`) });
    expect((await rows()).map(({ startsAt }) => pragueClock(startsAt).date())).toEqual(days);
  });

  it('reads old line ends and stray space after a line', async () => {
    await importFiles({ 'events.ics': fixture('events.ics') });
    const untidy = fixture('events.ics').replace(/\n(?! )/g, '  \r');
    expect((await importFiles({ 'events.ics': untidy })).lists).toEqual({
      Dropped: [expect.stringMatching(/cancelled/)],
    });
  });

  it('removes a calendar’s only event when that is cancelled', async () => {
    await importFiles({ 'Q940492.ics': calendarOf(ALL_DAY) });
    const { failures } = await importFiles({ 'Q940492.ics': calendarOf(`${ALL_DAY}\nSTATUS:CANCELLED`) });
    expect([failures, await stored()]).toEqual([[], []]);
  });

  it('bounds every repeat, and drops a bad event alone', async () => {
    const { lists } = await importFiles({
      'Q940492.ics': calendarOf(
        'DTSTART:20270701T100000\nRRULE:FREQ=MONTHLY\nDESCRIPTION:<p>One &amp\\; two</p>\nURL:javascript:alert(1)',
        'DTSTART:20270701T100000\nRRULE:FREQ=SECONDLY',
        'DTSTART:20270701T100000\nRRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
        'DTSTART;TZID=Mars/Olympus:20270701T100000',
        'DTSTART:soon',
        'DTSTART:20270701T100000\nCLASS:PRIVATE',
      ),
    });
    expect(lists.Dropped.map((line) => /event (\d)/.exec(line)[1])).toEqual(['2', '3', '4', '5', '6']);
    const monthly = await rows();
    expect(monthly).toHaveLength(12);
    expect(monthly[0]).toMatchObject({ monumentId: 'Q940492', description: 'One & two', sourceUrl: null });
  });

  it('takes a town for no monument, and a cut file for no calendar', async () => {
    const text = calendarOf(
      'DTSTART:20270701T100000\nLOCATION:Loket',
      'DTSTART:20270701T100000\nLOCATION:Hrad Loket',
    );
    expect((await importFiles({ 'a.ics': text })).lists.Dropped).toEqual([
      'a.ics, event 1 (Sample 0): it is at no monument',
    ]);
    expect((await importFiles({ 'a.ics': text.slice(0, -30) })).failures).toHaveLength(1);
    expect(await rows()).toHaveLength(1);
  });
});

it.each([
  ['numbers', fixture('events.jsonld')],
  ['text', fixture('events.jsonld').replace(/\d+\.\d+/g, '"$&"')],
])('reads each interval of an OFN event whose coordinates are %s', async (_, content) => {
  await importFiles({ 'a.jsonld': content });
  expect(await stored()).toEqual([
    '09-04 09:30 09-05 18:00 exact Q1013039 Sample vinobraní',
    '09-11 00:00 09-12 00:00 allDay Q1013039 Sample vinobraní',
  ]);
});

it('keeps the events of a feed that fails, and removes those of one that is no longer listed', async () => {
  const bodies = {
    '/ics': fixture('events.ics'),
    '/ofn': fixture('events.jsonld'),
    '/bare': fixture('events.csv'),
  };
  const service = await startMockService(({ url }) => ({ body: bodies[url.pathname] }));
  const feeds = [
    'url,author,licence',
    `${service.url}/ics,A,CC0`,
    `${service.url}/ofn,B,CC BY 4.0`,
    `${service.url}/bare,C,`,
  ];
  const folder = folderWith({ 'all.csv': feeds.join('\n'), 'one.csv': feeds.slice(0, 2).join('\n') });
  const refresh = (list) =>
    curate(database.db, ['events', '--fresh'], { EVENT_FEEDS: join(folder.path, list) }, now);
  try {
    expect((await refresh('all.csv')).lists.Added).toHaveLength(6);
    expect(service.requests).toHaveLength(2);
    for (const body of [{ error: 'busy' }, '<html>Sign in</html>', '']) {
      bodies['/ofn'] = body;
      expect([(await refresh('all.csv')).failures.length, (await rows()).length]).toEqual([1, 6]);
    }
    expect((await refresh('one.csv')).lists.Removed).toHaveLength(2);
  } finally {
    await service.close();
    folder.remove();
  }
});
