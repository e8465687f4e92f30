import { NOTE_MAX_CHARACTERS } from '@castles/core/models/visit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { isValidNote } from '@/data/visits/note';

interface NoteFieldProps {
  note: string;
  autoFocus?: boolean;
  onFocus?: () => void;
  onChange: (note: string) => void;
}

export function NoteField({ note, onChange, ...focus }: NoteFieldProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  return (
    <TextField
      multiline
      {...focus}
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      maxCharacters={NOTE_MAX_CHARACTERS}
      value={note}
      onChangeText={onChange}
      error={isValidNote(note) ? undefined : t('common:tooLong', { max: NOTE_MAX_CHARACTERS })}
    />
  );
}
