import { cs } from './cs';
import { en } from './en';

export const listsTexts = { en, cs };
