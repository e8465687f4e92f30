import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Heading, Words } from '@/components/ui/Words';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoticeProps {
  glyph: Glyph;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Takes the place of content that is empty or cannot be shown. It scrolls, since large text can overflow. */
export function Notice({ glyph, title, message, children }: NoticeProps): ReactElement {
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-4 py-8"
    >
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-tint">
        <Icon glyph={glyph} size={28} color="deep" />
      </View>
      <Heading className="max-w-full text-center">{title}</Heading>
      {message ? (
        <Words tone="muted" className="max-w-full text-center">
          {message}
        </Words>
      ) : null}
      {children ? <View className="mt-2 max-w-full gap-2">{children}</View> : null}
    </ScrollView>
  );
}
