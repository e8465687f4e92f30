import { cs } from './cs';
import { en } from './en';

export const aboutTexts = { en, cs };
