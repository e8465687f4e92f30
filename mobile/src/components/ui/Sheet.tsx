import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';
import { Tappable } from './Tappable';
import { TapShield } from './TapShield';
import { ROOM_BELOW_CARET } from './TextField';
import { UnsavedTypingContext } from './unsavedTyping';
import { Heading, Words } from './Words';

/** iOS refuses a Modal from a screen that a closing one still covers, and React Native never tries again. */
export const IsCoveredContext = createContext(false);

const CONTENT = { gap: 12, padding: 16, paddingTop: 4 };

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
  const isCovered = useContext(IsCoveredContext);
  const [footerHeight, setFooterHeight] = useState(0);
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
    <Modal
      transparent
      visible={!isCovered}
      aria-label={title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={leave}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-ink/40" style={{ paddingTop: insets.top }}>
          <Tappable accessible={false} tabIndex={-1} onPress={leave} className="min-h-11 grow" />
          <View className="shrink rounded-t-sheet bg-ground" style={{ paddingBottom: insets.bottom }}>
            <View className="flex-row items-center pl-4 pr-2 pt-2">
              <Heading className="flex-1">{title}</Heading>
              <IconButton glyph={X} label={t('close')} onPress={leave} />
            </View>
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + ROOM_BELOW_CARET}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={CONTENT}
            >
              <UnsavedTypingContext value={setHasTyping}>{children}</UnsavedTypingContext>
            </KeyboardAwareScrollView>
            <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              {bottom ? <View className="gap-2 border-t border-line px-4 py-3">{bottom}</View> : null}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
