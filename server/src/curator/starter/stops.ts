import type { StopMode } from '@castles/core/models/poi';
import { latCell, lonCell } from '../catalogue/czechia';
import { choiceCell } from '../frame/cells';
import type { SourceFolder } from '../frame/sourceFolder';
import { column, optionalColumn, readWholeSpreadsheet } from '../frame/spreadsheet';
import { type PlaceSource, tidyName } from '../surroundings/place';
import { fileIn } from './facts';

const COLUMNS = {
  name: column(['name'], tidyName),
  lat: column(['lat'], latCell),
  lon: column(['lon'], lonCell),
  mode: optionalColumn(['mode'], choiceCell<StopMode>({ train: [], metro: [], tram: [], bus: [] })),
  publisher: column(['publisher']),
};

/** The stops were read in this collection. */
const COLLECTION = {
  source: 'jrunify-ext-geodata',
  sourceUrl: 'https://github.com/Sap1k/jrunify-ext-geodata',
};

/** The others state no licence, so none is claimed for them. */
const OPEN_DATA_PUBLISHERS = ['PID', 'Liberecký kraj', 'Jihočeský kraj'];

function sourceOf(publisher: string): PlaceSource {
  const licence = OPEN_DATA_PUBLISHERS.includes(publisher) ? 'Open data' : '';
  return {
    id: `Starter: ${publisher}`,
    credit: { author: publisher, ...COLLECTION, licence },
    // Older than anything, so that every other source outranks it.
    asOf: new Date(0).toISOString(),
    coverage: 'nowhere',
    ruledOut: [],
    places: [],
  };
}

/** A stop close to each monument and its railway station, as one source for each publisher. */
export function readStops(folder: SourceFolder): PlaceSource[] {
  const sources = new Map<string, PlaceSource>();
  for (const { values } of readWholeSpreadsheet(fileIn(folder, 'stops'), COLUMNS)) {
    const { name, lat, lon, mode, publisher } = values;
    const source = sources.get(publisher) ?? sourceOf(publisher);
    sources.set(publisher, source);
    source.places.push({
      ref: `starter/${lat},${lon}/${mode ?? ''}`,
      kind: 'stop',
      name,
      lat,
      lon,
      ...(mode && { modes: [mode] }),
    });
  }
  return [...sources.values()];
}
