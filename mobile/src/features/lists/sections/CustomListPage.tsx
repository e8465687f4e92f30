import { OFFENSIVE_TEXT } from '@castles/core/api/moderation';
import { pathLengthM } from '@castles/core/lists/shortestOrder';
import type { Monument } from '@castles/core/models/monument';
import Castle from 'lucide-react-native/icons/castle';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import type { CustomList } from '@/data/lists/useLists';
import { useAccess, useWithPremium } from '@/data/plan/useAccess';
import { UnconfirmedPremium } from '@/features/billing/sections/UnconfirmedPremium';
import { useFormats } from '@/hooks/useFormats';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { goTo } from '@/services/navigation/goTo';
import { ArrangeRow } from '../components/ArrangeRow';
import { useListEditing } from '../hooks/useListEditing';
import { useListWords } from '../hooks/useListWords';
import { CustomListTools } from './CustomListTools';
import { ListedMonuments } from './ListedMonuments';
import { OfflineCard } from './OfflineCard';

/** Where the server's copy differs from what the user sees. */
function ServerNotices({
  list: { isPublic, isPublicOnServer, refusal },
}: {
  list: CustomList;
}): ReactElement {
  const { t } = useTranslation('lists');
  const isAboutName = refusal === 'bad_name' || refusal === OFFENSIVE_TEXT;
  const reason =
    refusal === 'premium_required' || refusal === 'too_many' ? refusal : isAboutName ? 'name' : 'other';
  return (
    <>
      {isPublicOnServer && !isPublic && (
        <Banner kind="warning" glyph={Globe} message={t('stillPublicHint')} />
      )}
      {refusal ? <Banner kind="warning" message={t(`refused.${reason}`)} /> : null}
    </>
  );
}

export function CustomListPage({ list }: { list: CustomList }): ReactElement {
  const { id, name, monuments } = list;
  const { t } = useTranslation(['lists', 'common']);
  const formats = useFormats();
  const monumentWords = useMonumentWords();
  const visibility = useListWords().visibility(list);
  const { apply, problem } = useListEditing();
  const addPlaces = useWithPremium(`addPlaces:${id}`, 'customLists', () => goTo(Route.AddPlaces, { id }));
  const [wantsToEdit, setWantsToEdit] = useState(false);
  const isEditing = useAccess().may('customLists') && wantsToEdit;
  // Latest first, so that undoing them in turn restores the order.
  const [removals, setRemovals] = useState<{ monument: Monument; index: number }[]>([]);
  const [lastRemoval, ...earlierRemovals] = removals;

  function startEditing(): void {
    setRemovals([]);
    setWantsToEdit(true);
  }

  const editRow = (monument: Monument, index: number): ReactElement => (
    <ArrangeRow
      name={monument.name}
      summary={monumentWords.summary(monument)}
      index={index}
      count={monuments.length}
      onMove={(step) => apply((lists) => lists.moveMonument(id, monument.id, step))}
      onRemove={() =>
        apply(async (lists) => {
          await lists.setHolds(id, monument.id, false);
          setRemovals((earlier) => [{ monument, index }, ...earlier]);
        })
      }
    />
  );

  const editingFooter = (
    <>
      {problem && <Banner kind="error" message={problem} />}
      {lastRemoval && (
        <View className="flex-row items-center gap-2">
          <Words role="status" className="flex-1">
            {t('removed', { name: lastRemoval.monument.name })}
          </Words>
          <Button
            kind="tinted"
            label={t('undo')}
            onPress={() =>
              apply(
                (lists) => lists.putBack(id, lastRemoval.monument.id, lastRemoval.index),
                () => setRemovals(earlierRemovals),
              )
            }
          />
        </View>
      )}
      <Button label={t('common:done')} onPress={() => setWantsToEdit(false)} />
    </>
  );

  const length = t('route.length', { distance: formats.distance(pathLengthM(monuments)) });
  return (
    <Page
      isBare
      title={name}
      footer={isEditing ? editingFooter : <Button glyph={Plus} label={t('add.title')} onPress={addPlaces} />}
    >
      <ListedMonuments
        listId={id}
        monuments={monuments}
        caption={monuments.length > 1 ? `${visibility} · ${length}` : visibility}
        empty={<Notice glyph={Castle} title={t('empty')} message={t('emptyHint')} />}
        isRoute={!isEditing}
        row={isEditing ? editRow : undefined}
      >
        <UnconfirmedPremium />
        {!isEditing && <CustomListTools list={list} onEdit={startEditing} />}
        <ServerNotices list={list} />
        {!isEditing && <OfflineCard id={id} monuments={monuments} />}
      </ListedMonuments>
    </Page>
  );
}
