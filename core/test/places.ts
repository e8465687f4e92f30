import starter from '../data/starter-catalogue.json' with { type: 'json' };

export const STARTER_MONUMENTS = starter.monuments;
export const KARLSTEJN = STARTER_MONUMENTS.find(({ id }) => id === 'Q266698');

/** A position `metres` due north of a place. */
export const northOf = ({ lat, lon }, metres) => ({ lat: lat + metres / 111_194.93, lon });
