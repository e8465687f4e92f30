import type { MonumentRow } from '../../db/schema/catalogue';
import { readStarter } from '../../features/catalogue/starterFiles';
import { Report } from '../frame/report';
import { SourceError } from '../frame/sourceError';
import { type Correction, readStarterCorrections } from './corrections';
import { describeSite } from './describeSite';
import { fameOf } from './fame';
import { matchHeritage } from './heritage';
import { type Identities, identify } from './identities';
import { type Entry, entryOf, type Memory } from './memory';
import { markNamesakes } from './namesakes';
import { findSites, type Site } from './sites';
import { type Boundaries, locator } from './whereabouts';

export interface Assembled {
  /** Every monument that there has ever been, and the new ones. */
  entries: Map<string, Entry>;
  /** What the sources have of those that are not retired. */
  sites: Map<string, Site>;
  memory: Memory;
}

function identifySites(memory: Memory, rows: Map<string, MonumentRow>, report: Report): Identities {
  return identify(findSites(memory, readStarterCorrections(report), report), rows, memory.links);
}

function correctionsById(memory: Memory): Map<string, Correction[]> {
  const byId = new Map<string, Correction[]>();
  for (const correction of memory.corrections.flatMap(([, rows]) => rows)) {
    byId.set(correction.id, [...(byId.get(correction.id) ?? []), correction]);
  }
  return byId;
}

/** Follows each chain of merges to its end. */
function flattened(merges: Map<string, string>): Map<string, string> {
  const ends = [...merges.keys()].map((id): [string, string] => {
    const chain = [id];
    for (let next = merges.get(id); next; next = merges.get(next)) {
      if (chain.includes(next))
        throw new SourceError(`These merges form a circle: ${[...chain, next].join(' → ')}`);
      chain.push(next);
    }
    return [id, chain.at(-1) ?? id];
  });
  return new Map(ends);
}

function addHeritage(entries: Entry[], sites: Map<string, Site>, memory: Memory, fixed: Set<string>): void {
  const questions = entries.map((entry) => ({
    ...entry,
    reference: sites.get(entry.id)?.elements.find(({ tags }) => tags['ref:npu'])?.tags['ref:npu'],
  }));
  const { protected: listed, national } = memory.heritage;
  const records = matchHeritage(questions, listed ?? []);
  const nationals = matchHeritage(questions, national ?? []);
  for (const entry of entries) {
    entry.heritageId = (records.get(entry.id) ?? nationals.get(entry.id))?.number ?? entry.heritageId;
    if (nationals.has(entry.id) && !fixed.has(entry.id)) entry.notable = true;
  }
}

/** Whether an id is a monument's, or will be once the memory's sources are saved. */
export function knowsId(memory: Memory, rows: Map<string, MonumentRow>): (id: string) => boolean {
  let sites: Map<string, Site> | undefined;
  return (id) => rows.has(id) || (sites ??= identifySites(memory, rows, new Report()).sites).has(id);
}

/** Works the whole catalogue out from the memory. `rows` serve only to keep ids and what has left the sources. */
export function assemble(
  memory: Memory,
  boundaries: Boundaries,
  rows: Map<string, MonumentRow>,
  report: Report,
): Assembled {
  const corrections = correctionsById(memory);
  const { sites, mergedInto, links } = identifySites(memory, rows, report);
  const merges = new Map<string, string>();
  for (const id of new Set([...rows.keys(), ...sites.keys()])) {
    const earlier = rows.get(id)?.mergedInto;
    const unmapped = sites.has(id) ? sites.get(id)?.starter?.mergedInto : (mergedInto.get(id) ?? earlier);
    const survivor = corrections.get(id)?.findLast((each) => each.mergedInto)?.mergedInto ?? unmapped;
    if (survivor) merges.set(id, survivor);
  }
  const survivors = flattened(merges);
  for (const [id, survivorId] of survivors) {
    const [duplicate, survivor] = [sites.get(id), sites.get(survivorId)];
    if (!duplicate || !survivor) continue;
    survivor.elements.push(...duplicate.elements);
    if (!duplicate.article?.hasVanished) survivor.article ??= duplicate.article;
  }

  const locate = locator(boundaries, memory);
  const entries = new Map<string, Entry>();
  // Each stays as it was, and retired, unless a site describes it below.
  for (const [id, row] of rows)
    entries.set(id, { ...entryOf(row), retired: true, mergedInto: survivors.get(id) ?? null });
  for (const [id, site] of sites) {
    if (survivors.has(id)) continue;
    const before = rows.get(id);
    const entry = describeSite(
      { id, site, before, corrections: corrections.get(id) ?? [] },
      locate,
      !!memory.osm,
    );
    if (typeof entry === 'string') report.note(`Dropped: ${entry}`, `${id} ${site.name}`);
    else if (!entry.retired) entries.set(id, entry);
  }

  for (const entry of entries.values()) {
    if (entry.mergedInto && !entries.has(entry.mergedInto)) entry.mergedInto = null;
  }

  const current = [...entries.values()].filter((entry) => !entry.retired);
  const isFixed = (id: string): boolean => !!corrections.get(id)?.some((each) => each.notable !== undefined);
  addHeritage(current, sites, memory, new Set([...corrections.keys()].filter(isFixed)));
  for (const entry of current) entry.fame = Math.max(entry.fame, fameOf(entry));
  markNamesakes(
    current,
    readStarter('stops').flatMap(({ places }) => places),
  );
  const currentSites = new Map([...sites].filter(([id]) => entries.get(id)?.retired === false));
  for (const [id, { name, elements, article }] of memory.osm || memory.articles ? currentSites : []) {
    const isConfirmed = elements.length > 0 || article || entries.get(id)?.heritageId;
    if (!isConfirmed) report.note('Kept from the starter, though no source confirms them', `${id} ${name}`);
  }
  // A site that was dropped has no id to keep yet.
  const kept = Object.entries(links).filter(([, id]) => entries.has(id));
  return {
    entries,
    sites: currentSites,
    memory: { ...memory, links: Object.fromEntries(kept), whereabouts: locate.answers },
  };
}
