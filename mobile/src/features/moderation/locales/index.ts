import { cs } from './cs';
import { en } from './en';

export const moderationTexts = { en, cs };
