import { cs } from './cs';
import { en } from './en';

export const transferTexts = { en, cs };
