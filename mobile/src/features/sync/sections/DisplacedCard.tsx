import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { usePhotoUri } from '@/data/photos/usePhotoUri';
import type { Displaced } from '@/data/visits/displacedStore';
import { useDisplacedChoice } from '@/data/visits/useDisplaced';
import { useFormats } from '@/hooks/useFormats';
import { askToConfirm } from '@/services/feedback/dialogs';

function Thumbnail({ id, label }: { id: string; label: string }): ReactElement {
  const uri = usePhotoUri(id).data;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="h-20 w-20 items-center justify-center overflow-hidden rounded-control bg-well"
    >
      {uri ? (
        <Image source={{ uri }} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon glyph={ImageIcon} color="quiet" />
      )}
    </View>
  );
}

/** Notes and photos that lost to a change from another phone, with the choice of taking them back or dropping them. */
export function DisplacedCard({ displaced }: { displaced: Displaced }): ReactElement {
  const { t } = useTranslation('sync');
  const formats = useFormats();
  const { visit, notes, photoIds } = displaced;
  const name = useCatalogue().byId(visit.monumentId)?.name ?? t('unknownMonument');
  const choice = useDisplacedChoice(displaced);

  async function confirmDrop(): Promise<void> {
    const question = {
      title: t('displaced.dropTitle'),
      message: t('displaced.dropMessage'),
      isDestructive: true,
    };
    if (await askToConfirm({ ...question, confirmLabel: t('displaced.dropConfirm') })) choice.mutate('drop');
  }

  return (
    <Banner kind="warning" message={t(visit.deleted ? 'displaced.deleted' : 'displaced.note')}>
      <Card>
        {visit.deleted && (
          <View>
            <Words kind="strong">{name}</Words>
            <Words kind="meta" tone="muted">
              {formats.visitDate(visit)}
            </Words>
          </View>
        )}
        {notes.map(({ editId, text }) => (
          <Words key={editId} selectable>
            {text}
          </Words>
        ))}
        {photoIds.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {photoIds.map((id, place) => (
              <Thumbnail key={id} id={id} label={t('displaced.photo', { number: place + 1 })} />
            ))}
          </View>
        )}
      </Card>
      <FailureBanner error={choice.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          className="max-w-full grow"
          label={t(visit.deleted ? 'displaced.restore' : 'displaced.useNote')}
          onPress={() => choice.mutate('takeBack')}
        />
        <Button
          kind="danger"
          className="grow"
          label={t('displaced.drop')}
          onPress={() => void confirmDrop()}
        />
      </View>
    </Banner>
  );
}
