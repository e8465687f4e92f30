import { cs } from './cs';
import { en } from './en';

export const manualVisitTexts = { en, cs };
