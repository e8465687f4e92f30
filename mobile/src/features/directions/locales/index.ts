import { cs } from './cs';
import { en } from './en';

export const directionsTexts = { en, cs };
