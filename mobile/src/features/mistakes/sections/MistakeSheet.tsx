import type { Fix } from '@castles/core/models/fix';
import { MISTAKE_KINDS, MISTAKE_NOTE, type MistakeKind } from '@castles/core/models/mistake';
import type { Poi } from '@castles/core/models/poi';
import { textProblem, tidyText } from '@castles/core/textRules';
import { useForm, useStore } from '@tanstack/react-form';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Chip, ChoiceChips } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { Words } from '@/components/ui/Words';
import { useReportMistake } from '@/data/mistakes/useReportMistake';
import { showToast } from '@/services/feedback/toasts';
import { useConnection } from '@/services/network/connection';

export interface MistakeSubject {
  monumentId: string;
  /** The car park or stop that is wrong, if it is not the monument. */
  poi?: Pick<Poi, 'id' | 'kind' | 'name'>;
  /** Where the user stands, which they may send as the right position. */
  fix?: Fix;
}

interface MistakeSheetProps extends MistakeSubject {
  name: string | undefined;
  onClose: () => void;
}

const tidyNote = (typed: string): string => tidyText(typed, MISTAKE_NOTE).trim();

export function MistakeSheet({ monumentId, poi, fix, name, onClose }: MistakeSheetProps): ReactElement {
  const { t } = useTranslation(['mistakes', 'common']);
  const { mutate, isPending, error } = useReportMistake();

  function thank(): void {
    showToast(t(useConnection.getState().isOnline ? 'thanks' : 'thanksOffline'));
    onClose();
  }

  const form = useForm({
    defaultValues: { kind: undefined as MistakeKind | undefined, note: '', sendsPosition: false },
    onSubmit({ value: { kind, note, sendsPosition } }) {
      const here = fix && { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM };
      const position = kind === 'position' && sendsPosition ? here : undefined;
      if (kind)
        mutate({ monumentId, poiId: poi?.id, kind, note: tidyNote(note), position }, { onSuccess: thank });
    },
  });
  const { kind, sendsPosition } = useStore(form.store, (state) => state.values);

  function problemWithNote({ value }: { value: string }): string | undefined {
    const note = tidyNote(value);
    if (textProblem(note, MISTAKE_NOTE)) return t('common:tooLong', { max: MISTAKE_NOTE.maxCharacters });
    return !note && form.state.values.kind === 'other' ? t('noteNeeded') : undefined;
  }

  function choose(chosen: MistakeKind): void {
    form.setFieldValue('kind', chosen);
    // Clears the demand for a note, which held for the earlier choice.
    void form.validateField('note', 'change');
  }

  const send = (
    <Button
      label={t('send')}
      isDisabled={!kind}
      isBusy={isPending}
      onPress={() => void form.handleSubmit()}
    />
  );
  return (
    <Sheet title={t('title')} onClose={onClose} footer={send}>
      <FailureBanner error={error} />
      <Words tone="muted">{name}</Words>
      <Words kind="label">{t('what')}</Words>
      <ChoiceChips
        label={t('what')}
        values={MISTAKE_KINDS}
        chosen={kind}
        labelOf={(value) => t(poi && value === 'gone' ? 'placeGone' : `kind.${value}`)}
        onChoose={choose}
      />
      {fix && kind === 'position' && (
        <Chip
          role="checkbox"
          glyph={sendsPosition ? SquareCheck : Square}
          label={t('sendPosition')}
          isOn={sendsPosition}
          onPress={() => form.setFieldValue('sendsPosition', !sendsPosition)}
        />
      )}
      <form.Field name="note" validators={{ onSubmit: problemWithNote }}>
        {(field) => (
          <TextField
            multiline
            label={t(kind === 'other' ? 'note' : 'optionalNote')}
            maxCharacters={MISTAKE_NOTE.maxCharacters}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <Words kind="meta" tone="muted">
        {t('anonymous')}
      </Words>
    </Sheet>
  );
}
