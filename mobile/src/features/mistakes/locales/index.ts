import { cs } from './cs';
import { en } from './en';

export const mistakesTexts = { en, cs };
