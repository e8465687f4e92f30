import { NOTE_MAX_CHARACTERS } from '@castles/core/models/visit';
import { fitsIn } from '@castles/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { isValidNote } from '@/data/visits/note';

export function NoteField({
  note,
  onChange,
}: {
  note: string;
  onChange: (note: string) => void;
}): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const problem = fitsIn(note, NOTE_MAX_CHARACTERS)
    ? t('note.broken')
    : t('common:tooLong', { max: NOTE_MAX_CHARACTERS });
  return (
    <TextField
      multiline
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      maxCharacters={NOTE_MAX_CHARACTERS}
      value={note}
      onChangeText={onChange}
      error={isValidNote(note) ? undefined : problem}
    />
  );
}
