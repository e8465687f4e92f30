import { cs } from './cs';
import { en } from './en';

export const commonTexts = { en, cs };
