import type { Language } from '@castles/core/models/primitives';
import { useTranslation } from 'react-i18next';
import { FORMATS, type Formats } from '@/services/i18n/formats';

export function useFormats(): Formats {
  return FORMATS[useTranslation().i18n.language as Language];
}
