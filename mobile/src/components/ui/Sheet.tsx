import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { TapShield } from './TapShield';
import { UnsavedTypingContext } from './unsavedTyping';
import { Heading, Words } from './Words';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is rendered. iOS shows one at a time. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWeb = Platform.OS === 'web';
  const [hasTyping, setHasTyping] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  if (isAsking && !hasTyping) setIsAsking(false);
  const leave = hasTyping ? () => setIsAsking(true) : onClose;
  // Asked here, because iOS would not show a second sheet.
  const bottom = isAsking ? (
    <>
      <Words role="alert" kind="label">
        {t('discard.title')}
      </Words>
      <Button kind="danger" label={t('discard.confirm')} onPress={onClose} />
      <Button kind="plain" label={t('discard.cancel')} onPress={() => setIsAsking(false)} />
    </>
  ) : (
    footer
  );
  return (
    <Modal transparent aria-label={title} animationType={isWeb ? 'none' : 'fade'} onRequestClose={leave}>
      <KeyboardAvoidingView behavior={isWeb ? undefined : 'padding'} style={{ flex: 1 }}>
        <View className="flex-1 bg-ink/40" style={{ paddingTop: insets.top }}>
          <Tappable accessible={false} tabIndex={-1} onPress={leave} className="min-h-11 grow" />
          <View className="shrink rounded-t-sheet bg-ground" style={{ paddingBottom: insets.bottom }}>
            <View className="flex-row items-center pl-4 pr-2 pt-2">
              <Heading className="flex-1">{title}</Heading>
              <IconButton glyph={X} label={t('close')} onPress={leave} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pb-4 pt-1"
            >
              <UnsavedTypingContext value={setHasTyping}>{children}</UnsavedTypingContext>
            </ScrollView>
            {bottom ? <View className="gap-2 border-t border-line px-4 py-3">{bottom}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
