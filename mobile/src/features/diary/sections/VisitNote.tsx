import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { isValidNote } from '@/data/visits/note';
import { showToast } from '@/services/feedback/toasts';
import { UnsavedText } from '../components/UnsavedText';
import { useDiscardQuestion } from '../hooks/useDiscardQuestion';
import type { NoteDraft } from '../hooks/useNoteDraft';

/** Stands in the footer while a note is unsaved. */
export function NoteActions({ note }: { note: NoteDraft }): ReactElement {
  const { t } = useTranslation('diary');
  const discard = useDiscardQuestion(note.discard);
  function showSaved(): void {
    Keyboard.dismiss();
    showToast(t('note.saved'));
  }
  return (
    <>
      <FailureBanner error={note.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button kind="plain" label={t('note.discard')} onPress={discard} className="max-w-full grow" />
        <Button
          label={t('note.save')}
          isDisabled={!isValidNote(note.text)}
          isBusy={note.isSaving}
          onPress={() => note.save(showSaved)}
          className="max-w-full grow-[3]"
        />
      </View>
    </>
  );
}

/** What was typed for a visit that is gone, or that needs Premium. */
export function StrandedNote({ note }: { note: NoteDraft }): ReactNode {
  const { t } = useTranslation('diary');
  const discard = useDiscardQuestion(note.discard);
  return note.isUnsaved && <UnsavedText title={t('note.unsaved')} text={note.text} onDiscard={discard} />;
}

/** A manual visit's note after a lapse. */
export function LockedNote({
  saved,
  note,
}: {
  saved: string | null | undefined;
  note: NoteDraft;
}): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <>
      {saved ? (
        <Section title={t('note.label')}>
          <Words selectable>{saved}</Words>
        </Section>
      ) : null}
      <Banner kind="neutral" message={t('readOnly')} />
      <StrandedNote note={note} />
    </>
  );
}
