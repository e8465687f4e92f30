import { isLicensed } from '@castles/core/models/credit';
import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { MonumentSymbol } from '@/components/ui/MonumentSymbol';
import { Words } from '@/components/ui/Words';
import { CreditedPhoto, type ShownPhoto } from './CreditedPhoto';
import { MonumentScene } from './MonumentScene';

interface MonumentHeaderProps {
  monument: Monument;
  photo: ShownPhoto | null | undefined;
  photoCount: number;
  isVisited: boolean;
  onOpenPhoto: () => void;
}

export function MonumentHeader(props: MonumentHeaderProps): ReactElement {
  const { monument, photo, photoCount, isVisited, onOpenPhoto } = props;
  const { t } = useTranslation(['monument', 'common']);
  const scene = (
    <View className="h-32 overflow-hidden rounded-card">
      <MonumentScene type={monument.type} />
    </View>
  );
  return (
    <>
      {photo && isLicensed(photo) ? (
        <CreditedPhoto
          photo={photo}
          width={960}
          alt={t('photos.alt', { name: monument.name, number: 1, total: photoCount })}
          onPress={onOpenPhoto}
          whenFailed={scene}
        />
      ) : (
        scene
      )}
      <Card>
        <View className="flex-row items-center gap-3 border-b border-line pb-3">
          <MonumentSymbol monument={monument} isVisited={isVisited} size={44} />
          <View className="flex-1">
            <Words kind="strong">{t(`common:condition.${monument.condition}`)}</Words>
            <Words kind="meta" tone="muted">
              {t(`common:conditionMeaning.${monument.condition}`)}
            </Words>
          </View>
        </View>
        <FactRow label={t('fact.type')} value={t(`common:type.${monument.type}`)} />
        {monument.municipality ? (
          <FactRow label={t('fact.municipality')} value={monument.municipality} />
        ) : null}
        <FactRow label={t('fact.region')} value={monument.region} />
      </Card>
    </>
  );
}
