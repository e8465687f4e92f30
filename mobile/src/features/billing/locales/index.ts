import { cs } from './cs';
import { en } from './en';

export const billingTexts = { en, cs };
