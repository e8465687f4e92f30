import { cs } from './cs';
import { en } from './en';

export const checkInTexts = { en, cs };
