import { cs } from './cs';
import { en } from './en';

export const eventsTexts = { en, cs };
