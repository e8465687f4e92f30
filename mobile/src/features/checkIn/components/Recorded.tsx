import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Heading, Words } from '@/components/ui/Words';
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
export function RecordedCard(props: RecordedProps): ReactElement {
  const { monument } = props.recorded;
  const { title, count } = useNews(props.recorded);
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Stamp monument={monument} size={72} />
        {/* In rem, so that large text moves below the stamp. */}
        <View role="alert" className="min-w-[7rem] flex-1">
          <Words kind="heading">{title}</Words>
          <Words tone="muted" numberOfLines={1}>
            {monument.name}
          </Words>
          <Words kind="strong" tone="primary">
            {count}
          </Words>
        </View>
      </View>
      <RecordedActions {...props} />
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
  const shared = { isDisabled: !useIsSettled(), className: 'max-w-full grow' };
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...shared}
        kind="secondary"
        glyph={NotebookPen}
        label={t('recorded.addNote')}
        onPress={() => onOpenVisit(recorded.id)}
      />
      <Button {...shared} label={t('common:done')} onPress={onClose} />
    </View>
  );
}
