import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Heading, Words } from '../../../components/ui/Words';
import type { RecordedVisit } from '../types';
import { Stamp } from './Stamp';

const DOUBLE_TAP_MS = 500;

interface RecordedProps {
  recorded: RecordedVisit;
  onOpenVisit: (id: string) => void;
  onClose: () => void;
}

/** False at first: these buttons appear under a finger that may be about to tap a second time. */
function useIsSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}

/** The good news, which is also said aloud. */
function useNews({ isNewPlace, placeCount }: RecordedVisit): { title: string; news: string; count: string } {
  const { t } = useTranslation('checkIn');
  const title = t('recorded.title');
  const news = t(isNewPlace ? 'recorded.newPlace' : 'recorded.again');
  const count = t('recorded.places', { count: placeCount });
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${count}`), [title, count]);
  return { title, news, count };
}

/** Takes the place of the button that was tapped. */
export function RecordedCard({ recorded, onOpenVisit, onClose }: RecordedProps): ReactElement {
  const { t } = useTranslation(['checkIn', 'common']);
  const { title, count } = useNews(recorded);
  const isSettled = useIsSettled();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Stamp monument={recorded.monument} size={72} />
        <View role="alert" className="flex-1">
          <Words kind="heading">{title}</Words>
          <Words tone="muted" numberOfLines={2}>
            {recorded.monument.name}
          </Words>
          <Words kind="strong" tone="primary">
            {count}
          </Words>
        </View>
        <View className="self-start">
          <IconButton
            glyph={X}
            color="muted"
            label={t('common:done')}
            isDisabled={!isSettled}
            onPress={onClose}
          />
        </View>
      </View>
      <Button
        kind="tinted"
        glyph={NotebookPen}
        label={t('recorded.addNote')}
        isDisabled={!isSettled}
        onPress={() => onOpenVisit(recorded.id)}
      />
    </View>
  );
}

/** Fills the Record Visit screen. */
export function RecordedScene({ recorded }: Pick<RecordedProps, 'recorded'>): ReactElement {
  const { title, news, count } = useNews(recorded);
  return (
    <View className="grow items-center justify-center gap-6 py-4">
      <Stamp monument={recorded.monument} size={184} />
      <View role="alert" className="max-w-full items-center gap-1">
        <Heading kind="title" className="max-w-full text-center">
          {title}
        </Heading>
        <Words tone="muted" className="max-w-full text-center">
          {recorded.monument.name}
        </Words>
      </View>
      <View className="max-w-full items-center rounded-card bg-tint px-6 py-3">
        <Words kind="label" tone="quiet" className="max-w-full text-center">
          {news}
        </Words>
        <Words kind="title" tone="deep" className="max-w-full text-center">
          {count}
        </Words>
      </View>
    </View>
  );
}

export function RecordedActions({ recorded, onOpenVisit, onClose }: RecordedProps): ReactElement {
  const { t } = useTranslation(['checkIn', 'common']);
  const isDisabled = !useIsSettled();
  return (
    <>
      <Button
        kind="secondary"
        glyph={NotebookPen}
        label={t('recorded.addNote')}
        isDisabled={isDisabled}
        onPress={() => onOpenVisit(recorded.id)}
      />
      <Button label={t('common:done')} isDisabled={isDisabled} onPress={onClose} />
    </>
  );
}
