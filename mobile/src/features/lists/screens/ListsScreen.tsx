import { FAVOURITES_ID, NOTABLE_ID } from '@castles/core/models/list';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Loaded } from '@/components/feedback/Loaded';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useAccess, usePremiumUnconfirmed, useWithPremium } from '@/data/plan/useAccess';
import { UnconfirmedPremium } from '@/features/billing/sections/UnconfirmedPremium';
import { ArrangeRow } from '../components/ArrangeRow';
import { type CustomList, useOwnLists } from '@/data/lists/useLists';
import { useListEditing } from '../hooks/useListEditing';
import { useListWords } from '../hooks/useListWords';
import { ListNameForm } from '../sections/ListNameForm';

const opening = (id: string) => (): void => goTo(Route.MonumentList, { id });

function CustomLists({ custom }: { custom: CustomList[] }): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const mayEdit = useAccess().may('customLists');
  const isUnconfirmed = usePremiumUnconfirmed();
  const words = useListWords();
  const { apply, problem } = useListEditing();
  const [isArranging, setArranging] = useState(false);
  const mayArrange = mayEdit && custom.length > 1;
  return (
    <Section title={t('own')}>
      {custom.length === 0 && <Words tone="muted">{t('ownHint')}</Words>}
      <UnconfirmedPremium />
      {custom.length > 0 && !mayEdit && !isUnconfirmed && <Banner kind="neutral" message={t('lapsedHint')} />}
      {problem && <Banner kind="error" message={problem} />}
      {custom.map(({ id, name, ...list }, index) =>
        mayArrange && isArranging ? (
          <ArrangeRow
            key={id}
            name={name}
            index={index}
            count={custom.length}
            onMove={(step) => apply((lists) => lists.move(id, step))}
          />
        ) : (
          <LinkRow
            key={id}
            glyph={List}
            title={name}
            detail={`${words.progress(list.monuments)} · ${words.visibility(list)}`}
            onPress={opening(id)}
          />
        ),
      )}
      {mayArrange && (
        <Button
          kind="plain"
          label={t(isArranging ? 'common:done' : 'reorder')}
          onPress={() => setArranging(!isArranging)}
        />
      )}
    </Section>
  );
}

export function ListsScreen(): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { may } = useAccess();
  const words = useListWords();
  const [isNaming, setNaming] = useState(false);
  const startNaming = useWithPremium('newList', 'customLists', () => setNaming(true));
  const openPublicLists = useWithPremium('publicLists', 'publicLists', () => goTo(Route.PublicLists));

  function openNewList(id: string): void {
    setNaming(false);
    goTo(Route.MonumentList, { id });
  }

  return (
    <Page title={t('title')} footer={<Button glyph={Plus} label={t('create')} onPress={startNaming} />}>
      <Loaded query={useOwnLists()}>
        {({ favourites, notable, custom }) => (
          <>
            <LinkRow
              glyph={Heart}
              title={t('favourites')}
              detail={words.progress(favourites)}
              onPress={opening(FAVOURITES_ID)}
            />
            <LinkRow
              glyph={Star}
              title={t('notable')}
              detail={words.progress(notable)}
              onPress={opening(NOTABLE_ID)}
            />
            <LinkRow
              glyph={Globe}
              title={t('shared')}
              detail={t('sharedHint')}
              isLocked={!may('publicLists')}
              onPress={openPublicLists}
            />
            <CustomLists custom={custom} />
          </>
        )}
      </Loaded>
      {isNaming && (
        <Sheet title={t('create')} onClose={() => setNaming(false)}>
          <ListNameForm onDone={openNewList} />
        </Sheet>
      )}
    </Page>
  );
}
