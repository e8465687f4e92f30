import { expect, it } from 'vitest';
import { Report } from '../../src/curator/frame/report';
import { readGtfsStops } from '../../src/curator/surroundings/gtfsStops';

const CREDIT = { author: 'Sample', source: 'Sample', licence: 'CC0' };

function namesIn(...rows) {
  const file = { name: 'stops.txt', text: () => ['stop_id,stop_name,stop_lat,stop_lon', ...rows].join('\n') };
  const { places } = readGtfsStops(file, CREDIT, { report: new Report(), now: () => new Date() });
  return places.map(({ name }) => name);
}

it('refuses two stops with one id, and names both rows', () => {
  expect(() => namesIn('1,Sample A,50,14', '2,Sample B,50,15', '1,Sample C,49,16')).toThrow(
    'stops.txt, row 4: stop_id "1" belongs to another stop in stops.txt, row 2',
  );
});

it('takes a row that merely stands twice once', () => {
  expect(namesIn('1,Sample A,50,14', '1,Sample A,50.0,14.0')).toEqual(['Sample A']);
});
