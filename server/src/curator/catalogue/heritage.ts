import type { Monument } from '@castles/core/models/monument';
import { fold } from '@castles/core/text';
import type { HeritageRecord } from '../clients/npu';
import { regionNamed } from './czechia';
import { otherThing, tellingWords, typeInName } from './names';

export interface HeritageQuestion extends Pick<Monument, 'id' | 'name' | 'type' | 'region' | 'municipality'> {
  /** The map's `ref:npu`: a catalogue number or a number in the central register. */
  reference?: string;
}

/** The register names the thing first: "Zámek s parkem" is one of ours, "Park u zámku" is not. */
const NAMES_A_MONUMENT =
  /^((areal|statni|stary|novy|horni|dolni|byvaly|vodni|lovecky|skalni|\w+sky) )*(hradu?|hradek|zamek|zamku|zamecek|letohradek|tvrze?|zricenina)\b/;

const isMonumentRecord = ({ name }: HeritageRecord): boolean => NAMES_A_MONUMENT.test(fold(name));

/** What is worth remembering of a list of 39,000: the castles, and whatever the map refers to. */
export function relevantRecords(
  records: HeritageRecord[],
  references: Set<string | undefined>,
): HeritageRecord[] {
  return records.filter(
    (record) =>
      isMonumentRecord(record) ||
      references.has(record.number) ||
      (record.registerNumber !== undefined && references.has(record.registerNumber)),
  );
}

/**
 * 4 or 3: the record names the monument, as of its type or another. Most records say only "Zámek":
 * those score 2 in the quarter that the monument is named after, and 1 in such a municipality.
 */
function likeness(record: HeritageRecord, monument: HeritageQuestion): number {
  const label = record.name.replace(/( se? |,| [-–] (?!hrádek)).*/, '');
  const type = typeInName(label);
  const isAlike = /hrad a zámek/i.test(label) || (type === 'chateau') === (monument.type === 'chateau');
  const ours = tellingWords(monument.name);
  const places = [...record.municipalities, ...(record.quarters ?? [])].flatMap(tellingWords);
  const theirs = tellingWords(label.replace(/hrad - hrádek/i, ''));
  const isNamed = theirs.length > 0 && theirs.every((word) => ours.includes(word));
  if (isNamed)
    return ours.every((word) => theirs.includes(word) || places.includes(word)) ? 3 + Number(isAlike) : 0;
  if (theirs.length > 0 || !type || !isAlike) return 0;
  const quarters = (record.quarters ?? []).flatMap(tellingWords);
  return ours.every((word) => quarters.includes(word))
    ? 2
    : Number(ours.every((word) => places.includes(word)));
}

/** The one entry with the highest likeness above nought; none if two share it. */
function clearBest<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  const best = Math.max(0, ...scores);
  return best > 0 && scores.indexOf(best) === scores.lastIndexOf(best)
    ? items[scores.indexOf(best)]
    : undefined;
}

function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key) ?? [];
  groups.set(key, group);
  group.push(item);
}

/**
 * Each monument's record, by id. The lists have no positions, so a record is joined by the map's reference,
 * or by place and name where each is the other's clear best match.
 */
export function matchHeritage(
  monuments: HeritageQuestion[],
  records: HeritageRecord[],
): Map<string, HeritageRecord> {
  const byNumber = new Map<string | undefined, HeritageRecord>();
  const byPlace = new Map<string, HeritageRecord[]>();
  for (const record of records) {
    for (const number of [record.registerNumber, record.number]) if (number) byNumber.set(number, record);
    if (otherThing(record.name.replace(/ se? .*/, ''))) continue;
    for (const place of new Set([...record.municipalities, ...(record.quarters ?? [])].map(fold))) {
      addTo(byPlace, place, record);
    }
  }
  const matches = new Map<string, HeritageRecord>();
  const suitors = new Map<HeritageRecord, HeritageQuestion[]>();
  for (const monument of monuments) {
    const referred = byNumber.get(monument.reference);
    if (referred) matches.set(monument.id, referred);
    const local = (byPlace.get(fold(monument.municipality)) ?? []).filter(
      ({ regions }) => regions?.some((name) => regionNamed(name) === monument.region) ?? true,
    );
    const best = referred ? undefined : clearBest(local, (record) => likeness(record, monument));
    if (best) addTo(suitors, best, monument);
  }
  const taken = new Set(matches.values());
  for (const [record, candidates] of suitors) {
    const monument = clearBest(candidates, (each) => likeness(record, each));
    if (monument && !taken.has(record)) matches.set(monument.id, record);
  }
  return matches;
}
