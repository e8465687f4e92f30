import { cs } from './cs';
import { en } from './en';

export const openingHoursTexts = { en, cs };
