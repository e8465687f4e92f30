import { cs } from './cs';
import { en } from './en';

export const accountTexts = { en, cs };
