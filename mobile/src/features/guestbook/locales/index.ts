import { cs } from './cs';
import { en } from './en';

export const guestbookTexts = { en, cs };
