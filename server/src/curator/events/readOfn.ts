import { latSchema, lonSchema } from '@castles/core/models/primitives';
import { z } from 'zod';
import { CellError } from '../frame/cells';
import { parseJson, SourceError } from '../frame/sourceError';
import type { SourceFile } from '../frame/sourceFile';
import { momentCell } from './dateCells';
import { type Listing, ListingError, type Moment, type Reading, type Span, spanOf } from './listing';

// Otevřená formální norma "Události": JSON-LD with Czech keys, in which any list may be a single value.

const some = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => (value == null ? [] : [value].flat()), z.array(schema));

const textSchema = z
  .union([z.string(), z.record(z.string(), z.string().nullable())])
  .transform((text) => (typeof text === 'string' ? text : (text.cs ?? Object.values(text)[0])) ?? undefined)
  .nullish();

const momentSchema = z.object({ datum_a_čas: z.string().nullish(), datum: z.string().nullish() });

const periodSchema = z.object({
  časový_interval: some(z.object({ začátek: momentSchema.nullish(), konec: momentSchema.nullish() })),
  časový_okamžik: some(momentSchema),
});

const degreesSchema = z.union([z.number(), z.string().min(1).transform(Number)]);
const pointSchema = z.object({
  coordinates: z.tuple([degreesSchema.pipe(lonSchema), degreesSchema.pipe(latSchema)], z.unknown()),
});

const eventSchema = z.object({
  název: textSchema,
  popis: textSchema,
  dlouhý_popis: textSchema,
  umístění: some(z.object({ název: textSchema, geometrie: pointSchema.optional().catch(undefined) })),
  doba_trvání: some(periodSchema),
});

const nodeSchema = z.looseObject({ typ: some(z.string()), dílčí_událost: some(z.unknown()) });

export const mentionsOfnEvent = (text: string): boolean => /"Ud(á|a\u0301|\\u00e1)lost"/i.test(text);

function readMoment(moment: z.output<typeof momentSchema> | null | undefined): Moment | undefined {
  const text = moment?.datum_a_čas ?? moment?.datum;
  try {
    return text ? momentCell(text) : undefined;
  } catch (error) {
    throw error instanceof CellError ? new ListingError(`"${text}" ${error.message}`) : error;
  }
}

function spansOf({ časový_interval, časový_okamžik }: z.output<typeof periodSchema>): Span[] {
  return [...časový_interval, ...časový_okamžik.map((začátek) => ({ začátek, konec: null }))].flatMap(
    ({ začátek, konec }) => {
      const start = readMoment(začátek);
      return start ? spanOf(start, readMoment(konec)) : [];
    },
  );
}

function listingOf(node: unknown, at: string): Listing {
  const { data, error } = eventSchema.safeParse(node);
  if (!data)
    throw new ListingError(`"${z.core.toDotPath(error.issues[0]?.path ?? [])}" has an unexpected shape`);
  const spans = data.doba_trvání.flatMap(spansOf);
  if (spans.length === 0) throw new ListingError('it has no start');
  return {
    at,
    title: data.název ?? '',
    description: [data.popis, data.dlouhý_popis].filter(Boolean).join('\n\n'),
    places: data.umístění.map(({ název, geometrie }) => ({
      text: název ?? undefined,
      position: geometrie && { lon: geometrie.coordinates[0], lat: geometrie.coordinates[1] },
    })),
    spans,
  };
}

/** Reads one event, a list or an `@graph` of them, and the sub-events of each. */
export function readOfn(file: SourceFile, { orDrop }: Reading): Listing[] {
  const document = parseJson(file.text().normalize(), file.name);
  const nodes = [
    z.object({ '@graph': z.array(z.unknown()) }).safeParse(document).data?.['@graph'] ?? document,
  ].flat();
  const events = nodes
    .flatMap((node) => nodeSchema.safeParse(node).data ?? [])
    .filter(({ typ }) => typ.includes('Událost'));
  // An error that a service sends as JSON must not pass for an empty calendar.
  if (events.length === 0 && nodes.length > 0)
    throw new SourceError(`${file.name} holds nothing with "typ": "Událost"`);
  return events
    .flatMap((event) => [
      event,
      ...event.dílčí_událost.map((part) => ({ umístění: event.umístění, ...Object(part) })),
    ])
    .flatMap((node: unknown, index) => {
      const at = `${file.name}, event ${index + 1}`;
      return orDrop(at, () => listingOf(node, at));
    });
}
