import { cs } from './cs';
import { en } from './en';

export const catalogueTexts = { en, cs };
