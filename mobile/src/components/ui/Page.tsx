import { type NavigationProp, type ParamListBase, useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_ROUTES } from '@/constants/routes';
import { IconButton } from './IconButton';
import { Heading } from './Words';

/** True inside a screen that covers the tabs. */
export const IsModalContext = createContext(false);

interface PageProps {
  title: string;
  children: ReactNode;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself or fills the screen: a long list, a map. */
  isBare?: boolean;
}

/** A screen's frame: title bar, safe areas, keyboard avoidance, and scrolling content with 16 px padding. */
export function Page({ title, children, actions, footer, isBare }: PageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { name } = useRoute();
  const insets = useSafeAreaInsets();
  const isModal = useContext(IsModalContext);
  const isTabRoot = TAB_ROUTES.some((tab) => tab === name);

  return (
    <KeyboardAvoidingView behavior={Platform.OS === 'web' ? undefined : 'padding'} style={{ flex: 1 }}>
      <View
        className="flex-1 bg-ground"
        style={{ paddingTop: insets.top, paddingBottom: isModal ? insets.bottom : 0 }}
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
          <Heading aria-level={1} kind={isTabRoot ? 'title' : 'heading'} numberOfLines={2} className="flex-1">
            {title}
          </Heading>
          {actions}
        </View>
        {isBare ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 p-4"
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          // With large text on a small phone, a footer could otherwise fill the screen and more.
          <ScrollView
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            className="max-h-[55%] shrink-0 grow-0 border-t border-line"
            contentContainerClassName="gap-2 px-4 py-3"
          >
            {footer}
          </ScrollView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
