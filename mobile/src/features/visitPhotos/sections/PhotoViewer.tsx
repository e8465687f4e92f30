import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, Platform, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Words } from '@/components/ui/Words';
import { colors } from '@/constants/theme';
import { usePhotoUri } from '@/data/photos/usePhotoUri';
import { OwnPhoto } from './OwnPhoto';

const BACKDROP = { flex: 1, backgroundColor: colors.ink };

/** As large as fits, and no larger than the picture, so that a zoomed photo pans only to its own edges. */
function WholePhoto({ id }: { id: string }): ReactElement {
  const screen = useWindowDimensions();
  const [aspect, setAspect] = useState<number>();
  return (
    <View style={[fitContainer(aspect ?? 1, screen), { opacity: aspect ? 1 : 0 }]}>
      <OwnPhoto id={id} isFullSize onLoad={({ width, height }) => setAspect(width / height)} />
    </View>
  );
}

const renderPhoto = (id: string): ReactElement => <WholePhoto id={id} />;

interface PhotoViewerProps {
  ids: string[];
  firstId: string;
  onRemove: (id: string) => void;
  onClose: () => void;
}

/** Fills the screen. It asks about deleting by itself, since iOS shows one modal at a time. */
export function PhotoViewer({ ids, firstId, onRemove, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['visitPhotos', 'common']);
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [shownId, setShownId] = useState<string | undefined>(firstId);
  const [askedId, setAskedId] = useState<string>();
  const index = Math.max(0, ids.indexOf(shownId ?? ''));
  const id = ids[index] ?? firstId;
  const { error, isFetching, refetch } = usePhotoUri(id);
  const title = t('photo', { number: index + 1, total: ids.length });
  const stepTo = (next: number) => ({
    isFramed: true,
    isRepeatable: true,
    isDisabled: !ids[next],
    onPress: () => gallery.current?.setIndex(next),
  });

  function remove(): void {
    onClose();
    onRemove(id);
  }

  return (
    <Modal
      aria-label={t('title')}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal lies outside the app's own root for gestures. */}
      <GestureHandlerRootView style={BACKDROP}>
        {isFetching && <ActivityIndicator aria-hidden color={colors.ground} className="absolute inset-0" />}
        <Gallery
          key={ids.join()}
          ref={gallery}
          data={ids}
          initialIndex={index}
          gap={16}
          tapOnEdgeToItem={false}
          keyExtractor={String}
          renderItem={renderPhoto}
          onIndexChange={(shown) => setShownId(ids[shown])}
          onSwipe={(direction) => direction === 'down' && onClose()}
        />
        <View
          className="absolute inset-x-3 flex-row items-center justify-between"
          style={{ top: insets.top + 12 }}
        >
          <IconButton isFramed glyph={X} label={t('common:close')} onPress={onClose} />
          <IconButton
            isFramed
            glyph={Trash}
            color="danger"
            label={t('remove.action')}
            onPress={() => setAskedId(id)}
          />
        </View>
        <View className="absolute inset-x-3 gap-2" style={{ bottom: insets.bottom + 12 }}>
          <FailureBanner error={error} onRetry={() => void refetch()} />
          {askedId === id ? (
            <Card>
              <Words role="alert">{t('remove.question')}</Words>
              <Button kind="danger" label={t('common:delete')} onPress={remove} />
              <Button kind="plain" label={t('common:cancel')} onPress={() => setAskedId(undefined)} />
            </Card>
          ) : (
            ids.length > 1 && (
              <View className="flex-row items-center justify-between gap-2">
                <IconButton glyph={ChevronLeft} label={t('previous')} {...stepTo(index - 1)} />
                <Words
                  role="status"
                  kind="label"
                  tone="ground"
                  className="shrink rounded-control bg-ink px-3 py-2"
                >
                  {title}
                </Words>
                <IconButton glyph={ChevronRight} label={t('next')} {...stepTo(index + 1)} />
              </View>
            )
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
