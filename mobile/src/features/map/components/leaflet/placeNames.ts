import type { Position } from '@castles/core/geo';
import type { Region } from '@castles/core/models/monument';

/** Each region's tint, which no neighbour shares, and a spot well inside it for its name. */
export const REGION_LOOKS: Record<Region, Position & { tint: 0 | 1 | 2 | 3 }> = {
  'Hlavní město Praha': { lat: 50.06, lon: 14.44, tint: 3 },
  'Jihočeský kraj': { lat: 49.16, lon: 14.34, tint: 2 },
  'Jihomoravský kraj': { lat: 49.0, lon: 16.62, tint: 0 },
  'Karlovarský kraj': { lat: 50.14, lon: 12.74, tint: 0 },
  'Kraj Vysočina': { lat: 49.46, lon: 15.7, tint: 1 },
  'Královéhradecký kraj': { lat: 50.38, lon: 15.86, tint: 1 },
  'Liberecký kraj': { lat: 50.66, lon: 14.8, tint: 3 },
  'Moravskoslezský kraj': { lat: 49.76, lon: 18.0, tint: 0 },
  'Olomoucký kraj': { lat: 49.72, lon: 17.12, tint: 1 },
  'Pardubický kraj': { lat: 49.86, lon: 16.3, tint: 2 },
  'Plzeňský kraj': { lat: 49.56, lon: 13.2, tint: 1 },
  'Středočeský kraj': { lat: 49.86, lon: 14.8, tint: 0 },
  'Ústecký kraj': { lat: 50.46, lon: 13.76, tint: 2 },
  'Zlínský kraj': { lat: 49.16, lon: 17.74, tint: 2 },
};

/** The regions' capitals, largest first. */
export const CITIES = [
  { name: 'Praha', lat: 50.087, lon: 14.421 },
  { name: 'Brno', lat: 49.195, lon: 16.608 },
  { name: 'Ostrava', lat: 49.836, lon: 18.292 },
  { name: 'Plzeň', lat: 49.747, lon: 13.378 },
  { name: 'Liberec', lat: 50.77, lon: 15.058 },
  { name: 'Olomouc', lat: 49.594, lon: 17.251 },
  { name: 'České Budějovice', lat: 48.975, lon: 14.474 },
  { name: 'Hradec Králové', lat: 50.209, lon: 15.833 },
  { name: 'Pardubice', lat: 50.038, lon: 15.779 },
  { name: 'Ústí nad Labem', lat: 50.661, lon: 14.04 },
  { name: 'Zlín', lat: 49.226, lon: 17.667 },
  { name: 'Jihlava', lat: 49.396, lon: 15.59 },
  { name: 'Karlovy Vary', lat: 50.231, lon: 12.872 },
];

export const NEIGHBOURS = [
  { id: 'germany', lat: 51.3, lon: 13.0 },
  { id: 'poland', lat: 51.1, lon: 17.3 },
  { id: 'austria', lat: 48.15, lon: 14.9 },
  { id: 'slovakia', lat: 48.4, lon: 18.05 },
] as const;
