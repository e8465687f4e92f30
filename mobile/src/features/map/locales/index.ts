import { cs } from './cs';
import { en } from './en';

export const mapTexts = { en, cs };
