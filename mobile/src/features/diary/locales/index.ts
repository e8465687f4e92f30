import { cs } from './cs';
import { en } from './en';

export const diaryTexts = { en, cs };
