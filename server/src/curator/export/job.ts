import { writeFile } from 'node:fs/promises';
import type { Position } from '@castles/core/geo';
import type { Credit } from '@castles/core/models/credit';
import type { Database } from '../../db/database';
import { monuments } from '../../db/schema/catalogue';
import { surroundings } from '../../db/schema/surroundings';
import { readNewestVersion } from '../../features/catalogue/changes';
import { OperatorError } from '../../operatorError';
import { OSM_CREDIT } from '../clients/overpass';
import type { Job } from '../frame/job';

const HEADER = {
  type: 'FeatureCollection',
  name: 'Castle Visit Tracker: monuments and their surroundings',
  licence: 'Open Database License (ODbL) 1.0',
  licenceUrl: OSM_CREDIT.licenceUrl,
  attribution: `© ${OSM_CREDIT.author} (${OSM_CREDIT.sourceUrl}). With data from Wikidata, Wikipedia, ČÚZK, NPÚ and NIPOS.`,
};

const isOdbl = (credit: Credit | null): boolean => credit?.licence === OSM_CREDIT.licence;

function feature({ lat, lon, ...properties }: Position & { id: string; kind: string }): string {
  return JSON.stringify({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties,
  });
}

/** Photos, descriptions and whatever has a licence of its own are separate works, and stay out. */
async function featuresOf(tx: Database): Promise<Record<string, string[]>> {
  const rows = await tx.select().from(monuments).orderBy(monuments.id);
  const pois = (await tx.select().from(surroundings).orderBy(surroundings.monumentId)).flatMap(
    (row) => row.pois,
  );
  return {
    monuments: rows.map(
      ({ cover, changedIn, background, openingHoursCredit, admissionCredit, websiteCredit, ...row }) => {
        const practical = {
          openingHours: isOdbl(openingHoursCredit) ? row.openingHours : null,
          admission: isOdbl(admissionCredit) ? row.admission : null,
          website: isOdbl(websiteCredit) ? row.website : null,
        };
        return feature({ kind: 'monument', ...row, ...practical });
      },
    ),
    'car parks, stops and viewpoints': pois.filter(({ credits }) => credits.some(isOdbl)).map(feature),
  };
}

export const exportJob: Job = {
  name: 'export',
  usage: { 'export FILE': 'Write all that derives from OpenStreetMap as GeoJSON, for the ODbL' },

  async run({ db, args: [path], isDryRun, print }) {
    if (!path) throw new OperatorError('Name the file to write: export castles.geojson');
    const [{ version }, groups] = await db.transaction(
      async (tx) => [await readNewestVersion(tx), await featuresOf(tx)] as const,
      {
        isolationLevel: 'repeatable read',
      },
    );
    const header = JSON.stringify({ ...HEADER, version }).slice(0, -1);
    const text = `${header},"features":[\n${Object.values(groups).flat().join(',\n')}\n]}\n`;
    if (!isDryRun) {
      await writeFile(path, text).catch((error: Error) => {
        throw new OperatorError(`${path} cannot be written: ${error.message}`);
      });
    }
    const counts = Object.entries(groups).map(([what, features]) => `${features.length} ${what}`);
    print(`${isDryRun ? 'Would write' : 'Wrote'} ${counts.join(' and ')} to ${path}`);
  },
};
