import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import type { Draft } from '@/data/drafts/useDraft';
import type { LocalVisit } from '@/data/visits/visitStore';
import { NoteField } from '@/features/diary/components/NoteField';
import { useDiscardQuestion } from '@/features/diary/hooks/useDiscardQuestion';
import { openVisit } from '@/features/diary/services/openVisit';
import { EntryMoveWarning } from '@/features/guestbook/sections/EntryMoveWarning';
import { PhotoGrid } from '@/features/visitPhotos/sections/PhotoGrid';
import { showToast } from '@/services/feedback/toasts';
import { goBack, goTo } from '@/services/navigation/goTo';
import { DateFields } from '../components/DateFields';
import { type ManualVisitForm, type Next, useManualVisitForm } from '../hooks/useManualVisitForm';
import type { ManualVisitValues } from '../types';
import { MonumentField } from './MonumentField';
import { type PickerStart, PlacePicker } from './PlacePicker';

function NoteAndPhotos({ form }: { form: ManualVisitForm }): ReactElement {
  const { t } = useTranslation(['manualVisit', 'visitPhotos']);
  const { monumentIds, note, photoIds } = form.values;
  const first = useCatalogue().byId(monumentIds[0] ?? '');
  return (
    <>
      <NoteField note={note} onChange={(typed) => form.change({ note: typed })} />
      <Section title={t('visitPhotos:title')}>
        {first && monumentIds.length > 1 && (
          <Words kind="meta" tone="muted">
            {t('shared', { name: first.name })}
          </Words>
        )}
        <PhotoGrid
          photos={photoIds.map((id) => ({ id }))}
          adding={form.addingPhotos}
          onRemove={(removed) => form.change({ photoIds: photoIds.filter((id) => id !== removed) })}
        />
      </Section>
    </>
  );
}

function SaveButtons({ form, edited }: { form: ManualVisitForm; edited?: LocalVisit }): ReactElement {
  const { t } = useTranslation('manualVisit');
  const { byId } = useCatalogue();
  const { monumentIds } = form.values;
  const chosen = byId(monumentIds[0] ?? '');
  const isMoved = edited && chosen && chosen !== byId(edited.monumentId);
  const shared = { isDisabled: form.isSaving || form.addingPhotos.isPending, className: 'max-w-full grow' };
  return (
    <>
      {isMoved && <EntryMoveWarning visitId={edited.id} monumentName={chosen.name} />}
      {form.showsProblems && <Banner kind="error" message={t('notSaved')} />}
      <FailureBanner error={form.error} />
      <View className="flex-row flex-wrap-reverse gap-2">
        {!edited && (
          <Button
            {...shared}
            kind="secondary"
            label={t('saveAndAdd')}
            onPress={() => form.submit('another')}
          />
        )}
        <Button
          {...shared}
          label={t('save', { count: monumentIds.length || 1 })}
          onPress={() => form.submit('close')}
        />
      </View>
    </>
  );
}

interface VisitFormProps {
  title: string;
  draft: Draft<ManualVisitValues>;
  monumentId: string | undefined;
  listId: string | undefined;
  edited: LocalVisit | undefined;
}

export function VisitForm({ title, draft, monumentId, listId, edited }: VisitFormProps): ReactElement {
  const { t } = useTranslation(['manualVisit', 'diary']);
  const [picker, setPicker] = useState<PickerStart | undefined>(listId ? { listId } : undefined);
  // Each round gets a page of its own, which starts at the top with an empty search.
  const [round, setRound] = useState(0);

  function onSaved([visitId, ...others]: string[], next: Next): void {
    if (next === 'another') setRound(round + 1);
    else if (listId) goBack();
    else if (visitId && others.length === 0) openVisit(visitId);
    else goTo(Route.Diary);
    showToast(t('saved', { count: others.length + 1 }));
  }

  const form = useManualVisitForm({ draft, monumentId, edited, onSaved });
  const discard = useDiscardQuestion(form.discard);
  const ticks = {
    ids: form.values.monumentIds,
    onChange: (ids: string[]) => form.change({ monumentIds: edited ? ids.slice(-1) : ids }),
  };

  if (picker) return <PlacePicker {...ticks} start={picker} onDone={() => setPicker(undefined)} />;
  return (
    <Page key={round} title={title} footer={<SaveButtons form={form} edited={edited} />}>
      {form.isResumed && (
        <Banner glyph={PencilLine} message={t('resumed')}>
          <Button kind="secondary" label={t('diary:note.discard')} onPress={discard} />
        </Banner>
      )}
      <MonumentField
        {...ticks}
        offeredId={round === 0 ? monumentId : undefined}
        isSingle={Boolean(edited)}
        isFlagged={form.showsProblems && ticks.ids.length === 0}
        onOpenPicker={setPicker}
      />
      <DateFields
        typed={form.values}
        read={form.date}
        showsProblem={form.showsProblems}
        onChange={form.change}
      />
      {!edited && <NoteAndPhotos form={form} />}
    </Page>
  );
}
