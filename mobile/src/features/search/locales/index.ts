import { cs } from './cs';
import { en } from './en';

export const searchTexts = { en, cs };
