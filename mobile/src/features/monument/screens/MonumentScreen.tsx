import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { FactRow } from '../../../components/ui/FactRow';
import { Page } from '../../../components/ui/Page';
import { Route } from '../../../constants/routes';
import type { ScreenProps } from '../../../navigation/screenSpec';
import { goTo } from '../../../services/navigation/goTo';
import { useCatalogue } from '../../catalogue/hooks/useCatalogue';
import { RecordVisitButton } from '../../checkIn/screens/RecordVisitButton';
import { OwnVisitsSection } from '../../diary/screens/OwnVisitsSection';
import { GuestbookSection } from '../../guestbook/screens/GuestbookSection';
import { ListActions } from '../../lists/screens/ListActions';

export function MonumentScreen({ route }: ScreenProps<'Monument'>): ReactElement {
  const { t } = useTranslation(['monument', 'common']);
  const monument = useCatalogue().byId(route.params.id);
  if (!monument) {
    return (
      <Page title={t('title')}>
        <Notice glyph={SearchX} title={t('missing.title')} message={t('missing.message')}>
          <Button kind="secondary" label={t('search')} onPress={() => goTo(Route.Search)} />
        </Notice>
      </Page>
    );
  }
  const { id } = monument;
  return (
    <Page title={monument.name} footer={<RecordVisitButton monumentId={id} />}>
      <Card>
        <FactRow label={t('fact.type')} value={t(`common:type.${monument.type}`)} />
        <FactRow label={t('fact.region')} value={monument.region} />
        <FactRow label={t('fact.condition')} value={t(`common:condition.${monument.condition}`)} />
      </Card>
      <ChipRow>
        <Chip glyph={MapIcon} label={t('showOnMap')} onPress={() => goTo(Route.Map, { show: id })} />
        <ListActions monumentId={id} />
      </ChipRow>
      <OwnVisitsSection monumentId={id} />
      <GuestbookSection monumentId={id} />
    </Page>
  );
}
