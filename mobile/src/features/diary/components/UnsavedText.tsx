import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading, Words } from '@/components/ui/Words';
import { showToast } from '@/services/feedback/toasts';

interface UnsavedTextProps {
  title: string;
  text: string;
  onDiscard: () => void;
}

/** Typing that cannot be saved as things stand. It stays until the user lets it go. */
export function UnsavedText({ title, text, onDiscard }: UnsavedTextProps): ReactElement {
  const { t } = useTranslation('diary');
  const copy = (): void =>
    void setStringAsync(text).then((isCopied) => isCopied && showToast(t('note.copied')));
  return (
    <Card>
      <Heading kind="label" tone="warning">
        {title}
      </Heading>
      <Words selectable>{text}</Words>
      <View className="flex-row flex-wrap gap-2">
        <Button kind="secondary" label={t('note.copy')} onPress={copy} className="max-w-full grow" />
        <Button kind="danger" label={t('note.discard')} onPress={onDiscard} className="max-w-full grow" />
      </View>
    </Card>
  );
}
