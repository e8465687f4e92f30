import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading, Words } from '@/components/ui/Words';
import { showToast } from '@/services/feedback/toasts';

/** A typed note that cannot be saved as things stand. It stays until the user lets it go. */
export function UnsavedText({ text, onDiscard }: { text: string; onDiscard: () => void }): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const copy = (): void => void setStringAsync(text).then((isCopied) => isCopied && showToast(t('note.copied')));
  return (
    <Card>
      <Heading kind="label" tone="warning">
        {t('note.unsaved')}
      </Heading>
      <Words selectable>{text}</Words>
      <View className="flex-row flex-wrap gap-2">
        <Button kind="secondary" label={t('note.copy')} onPress={copy} className="max-w-full grow" />
        <Button kind="danger" label={t('note.discard')} onPress={onDiscard} className="max-w-full grow" />
      </View>
    </Card>
  );
}
