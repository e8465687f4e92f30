import { cs } from './cs';
import { en } from './en';

export const gettingThereTexts = { en, cs };
