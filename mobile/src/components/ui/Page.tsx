import { type NavigationProp, type ParamListBase, useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '@/components/feedback/Toast';
import { TAB_ROUTES } from '@/constants/routes';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { ROOM_BELOW_CARET } from './TextField';
import { Heading } from './Words';

/** True inside a screen that covers the tabs. */
export const IsModalContext = createContext(false);

const CONTENT = { flexGrow: 1, gap: 12, padding: 16 };

/** With large text on a small phone, a footer could otherwise fill the screen and more. */
const FOOTER = { maxHeight: '55%' } as const;

interface PageProps {
  title: string;
  children: ReactNode;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself or fills the screen: a long list, a map. */
  isBare?: boolean;
  /** While the content shows the title itself. A screen reader still finds it here. */
  isTitleHidden?: boolean;
}

/** A screen's frame: title bar, safe areas, keyboard avoidance, and scrolling content with 16 px padding. */
export function Page({ title, children, actions, footer, isBare, isTitleHidden }: PageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { name } = useRoute();
  const insets = useSafeAreaInsets();
  const isModal = useContext(IsModalContext);
  const isTabRoot = TAB_ROUTES.some((tab) => tab === name);
  const [pageHeight, setPageHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = isModal ? insets.bottom : 0;
  // The keyboard covers the tab bar or the home bar, so the footer rises by that much less.
  const belowFooter = useWindowDimensions().height - pageHeight + paddingBottom;

  return (
    <KeyboardAvoidingView enabled={Boolean(isBare)} behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-ground"
        style={{ paddingTop: insets.top, paddingBottom }}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
      >
        <View
          className={`min-h-14 flex-row items-center gap-1 py-1 pr-2 ${isTabRoot ? 'pl-4' : 'border-b border-line pl-1'}`}
        >
          {!isTabRoot && (
            <IconButton
              glyph={isModal ? X : ArrowLeft}
              label={t(isModal ? 'close' : 'back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <Heading
            aria-level={1}
            kind={isTabRoot ? 'title' : 'heading'}
            numberOfLines={isTitleHidden ? 1 : 2}
            className={`flex-1 ${isTitleHidden ? 'opacity-0' : ''}`}
          >
            {title}
          </Heading>
          {actions}
        </View>
        {isBare ? (
          <View className="flex-1">{children}</View>
        ) : (
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={footerHeight + ROOM_BELOW_CARET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={CONTENT}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        <KeyboardStickyView
          enabled={!isBare}
          offset={{ opened: belowFooter }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={FOOTER}
        >
          <Toast className="mx-4" />
          {footer ? (
            <ScrollView
              keyboardShouldPersistTaps="always"
              alwaysBounceVertical={false}
              className="grow-0 border-t border-line"
              contentContainerClassName="gap-2 px-4 py-3"
            >
              {footer}
            </ScrollView>
          ) : null}
        </KeyboardStickyView>
      </View>
    </KeyboardAvoidingView>
  );
}
