import { distanceM } from '@castles/core/geo';
import { isLicensed } from '@castles/core/models/credit';
import type { Monument } from '@castles/core/models/monument';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useVisited } from '@/data/visits/diary/useVisited';
import { useWayText } from '@/features/directions/hooks/useWayText';
import { useMonumentWords } from '@/hooks/useMonumentWords';
import { usePosition } from '@/hooks/usePosition';
import { goTo } from '@/services/navigation/goTo';
import { KeyFact } from '../components/KeyFact';
import { MonumentScene } from '../components/MonumentScene';
import { CreditedPhoto, type ShownPhoto } from './CreditedPhoto';
import { DetailActions } from './DetailActions';

/** It never asks for the permission. A fix too rough to give a direction gives nothing. */
function WayFromHere({ monument }: { monument: Monument }): ReactElement | null {
  const { t } = useTranslation('monument');
  const wayText = useWayText();
  const { fix } = usePosition();
  if (!fix || distanceM(fix, monument) <= (fix.accuracyM ?? 0)) return null;
  const text = t('fromHere', { way: wayText(fix, monument) });
  return <KeyFact symbol={<Icon glyph={Navigation} color="primary" />} text={text} />;
}

interface MonumentHeaderProps {
  monument: Monument;
  photo: ShownPhoto | null | undefined;
  photoCount: number;
  /** Whether it is open. */
  children: ReactNode;
  /** Tells how far down the page the name begins. */
  onNameLayout: (y: number) => void;
}

export function MonumentHeader(props: MonumentHeaderProps): ReactElement {
  const { monument, photo, photoCount, children, onNameLayout } = props;
  const { id, name, type, condition, municipality, region } = monument;
  const { t } = useTranslation(['monument', 'common']);
  const words = useMonumentWords();
  const isVisited = useVisited().has(id);
  const whereabouts = [t(`common:type.${type}`), municipality !== name && municipality, words.region(region)];
  const scene = <MonumentScene type={type} />;
  return (
    <View>
      <View onLayout={({ nativeEvent }) => onNameLayout(nativeEvent.layout.height)}>
        {photo && isLicensed(photo) ? (
          <CreditedPhoto
            photo={photo}
            frame="header"
            alt={t('photos.alt', { name, number: 1, total: photoCount })}
            onPress={() => goTo(Route.Gallery, { id })}
            whenFailed={scene}
          />
        ) : (
          <View className="h-32 overflow-hidden">{scene}</View>
        )}
      </View>
      <View className="px-4 pt-3">
        <Words kind="title">{name}</Words>
        <Words tone="muted" className="pb-2">
          {[...new Set(whereabouts)].filter(Boolean).join(' · ')}
        </Words>
        {/* Above what arrives later, so that nothing moves under the thumb. */}
        <View className="gap-2 pb-2 pt-1">
          <DetailActions monument={monument} />
        </View>
        <KeyFact
          symbol={<MonumentSymbol monument={monument} isVisited={isVisited} size={28} />}
          text={t(`common:condition.${condition}`)}
          detail={t(`common:conditionMeaning.${condition}`)}
        />
        <WayFromHere monument={monument} />
        {children}
      </View>
    </View>
  );
}
