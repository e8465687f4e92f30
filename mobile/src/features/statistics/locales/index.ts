import { cs } from './cs';
import { en } from './en';

export const statisticsTexts = { en, cs };
