import { z } from 'zod';
import { creditSchema } from './credit';
import { latSchema, lonSchema, recordIdSchema } from './primitives';

export const POI_KINDS = ['parking', 'stop', 'viewpoint'] as const;
export type PoiKind = (typeof POI_KINDS)[number];

export const STOP_MODES = ['train', 'metro', 'tram', 'bus'] as const;
export type StopMode = (typeof STOP_MODES)[number];

/** The farthest that a place of each kind is offered, and so what "none within" promises. */
export const POI_REACH_M: Record<PoiKind, number> = { parking: 3000, stop: 5000, viewpoint: 2000 };

/** A railway station is offered from farther off than other stops. */
export const STATION_REACH_M = 15_000;

/** What is known of a car park or a stop. A fact that is absent is unknown, never "no". */
export const poiFactsSchema = z.object({
  /** `sometimes` depends on the hour, the day or the length of the stay. */
  fee: z.enum(['yes', 'no', 'sometimes']).optional(),
  /** The price as its source words it. */
  charge: z.string().optional(),
  capacity: z.int().optional(),
  /** Only a part of the car park has been counted, so `capacity` is a lower bound. */
  hasMoreSpaces: z.literal(true).optional(),
  /** `true` where there are some, and nobody counted them. */
  disabledSpaces: z.union([z.int(), z.literal(true)]).optional(),
  customersOnly: z.literal(true).optional(),
  layout: z.enum(['garage', 'roadside']).optional(),
  maxStayMinutes: z.int().optional(),
  /** In OpenStreetMap's grammar. */
  openingHours: z.string().optional(),
  modes: z.array(z.enum(STOP_MODES)).optional(),
});
export type PoiFacts = z.infer<typeof poiFactsSchema>;

export const isRailway = (place: PoiFacts): boolean => place.modes?.includes('train') ?? false;

/** A car park, stop or viewpoint near a monument. */
export const poiSchema = poiFactsSchema.extend({
  id: recordIdSchema,
  monumentId: recordIdSchema,
  kind: z.enum(POI_KINDS),
  /** Empty where it has none. */
  name: z.string(),
  lat: latSchema,
  lon: lonSchema,
  /** One for each source that it was merged from. A licence is empty where the source states none. */
  credits: z.array(creditSchema),
});
export type Poi = z.infer<typeof poiSchema>;
