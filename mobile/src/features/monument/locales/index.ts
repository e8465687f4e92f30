import { cs } from './cs';
import { en } from './en';

export const monumentTexts = { en, cs };
