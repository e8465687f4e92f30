import { cs } from './cs';
import { en } from './en';

export const visitPhotosTexts = { en, cs };
