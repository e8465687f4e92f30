import { cs } from './cs';
import { en } from './en';

export const syncTexts = { en, cs };
