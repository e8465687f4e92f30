import { createHash } from 'node:crypto';
import type { Monument } from '@castles/core/models/monument';
import type { PhotoRow } from '../../db/schema/catalogue';
import { publicMonument } from '../../features/catalogue/changes';
import { readStarter, type Starter } from '../../features/catalogue/starterFiles';
import { readStarterCorrections } from '../catalogue/corrections';
import { fameOf } from '../catalogue/fame';
import { markNamesakes } from '../catalogue/namesakes';
import { coverOf, filePageOf, photoIdOf, starterOriginOf } from '../catalogue/photoRows';
import { COMMONS, deedOf, plainAuthor } from '../clients/commonsCredit';
import type { JobContext } from '../frame/job';
import type { SourceFolder } from '../frame/sourceFolder';
import { type CleanPlace, cleanPlaces } from './cleanPlaces';
import { readPlaces } from './facts';
import { readStops } from './stops';

function photoRowOf({ id, photo }: CleanPlace): PhotoRow | undefined {
  if (!photo) return undefined;
  const { fileName, author, licence } = photo;
  return {
    id: photoIdOf(id, fileName),
    monumentId: id,
    order: 0,
    originUrl: starterOriginOf(fileName),
    author: plainAuthor(author),
    source: COMMONS,
    licence,
    sourceUrl: filePageOf(fileName),
    licenceUrl: deedOf(licence),
  };
}

function monumentOf(place: CleanPlace, updatedAt: Date): Monument {
  const photo = photoRowOf(place);
  const fame = place.gone ? 0 : fameOf({ ...place, hasPhoto: !!photo });
  return publicMonument({
    ...place,
    fame,
    osmId: null,
    heritageId: null,
    cover: photo ? coverOf(photo) : null,
    updatedAt,
  });
}

/** The same facts give the same version, whenever they are read. */
function versionOf(content: object): string {
  const timeless = JSON.stringify(content, (key, value: unknown) =>
    key === 'updatedAt' ? undefined : value,
  );
  return createHash('sha256').update(timeless).digest('hex').slice(0, 16);
}

export const inOrderOfIds = <Item extends { id: string }>(items: Item[]): Item[] =>
  items.toSorted((a, b) => (a.id < b.id ? -1 : 1));

export function starterFromFacts(folder: SourceFolder, { report, now }: JobContext): Starter {
  const { places, mergedInto } = cleanPlaces(
    readPlaces(folder, report),
    readStarterCorrections(report),
    report,
  );
  const stops = readStops(folder);
  const standing = places.filter((place) => !place.gone);
  const gone = places.filter((place) => place.gone);
  for (const place of gone) report.note(`Retired: ${place.gone}`, `${place.id} ${place.name}`);
  markNamesakes(
    standing,
    stops.flatMap((source) => source.places),
  );

  // A diary may name whatever an earlier starter held.
  const earlier = readStarter('catalogue');
  const ids = new Set(places.map(({ id }) => id));
  const dropped = [...earlier.monuments, ...earlier.retired].filter(({ id }) => !ids.has(id));

  const updatedAt = now();
  const monuments = standing.map((place) => monumentOf(place, updatedAt));
  const retired = inOrderOfIds([...gone.map((place) => monumentOf(place, updatedAt)), ...dropped]).map(
    (monument) => ({
      ...monument,
      mergedInto: mergedInto.get(monument.id) ?? null,
    }),
  );
  const covers = [
    ...places.flatMap((place) => photoRowOf(place) ?? []),
    ...readStarter('covers').filter(({ monumentId }) => !ids.has(monumentId)),
  ];
  const details = standing.map(({ id, access, website, background }) => ({
    id,
    access,
    website,
    background,
  }));
  const version = versionOf({ monuments, retired, covers, details, stops });
  return {
    catalogue: version === earlier.version ? earlier : { version, monuments, retired },
    covers,
    details,
    stops,
  };
}
