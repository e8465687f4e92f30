import type { HeldDiary } from '@castles/core/transfer/archive/planRestore';
import type { Finding, FoundDate } from '@castles/core/transfer/finding';
import type { DayOrder } from '@castles/core/transfer/writtenDate';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LongList } from '@/components/ui/LongList';
import { Heading, Words } from '@/components/ui/Words';
import { useAccess } from '@/data/plan/useAccess';
import { askToConfirm } from '@/services/feedback/dialogs';
import { DateQuestions } from '../components/DateQuestions';
import { FindingCard } from '../components/FindingCard';
import { ReviewSummary } from '../components/ReviewSummary';
import { WorkPage } from '../components/WorkPage';
import { type ReviewItem, useReview } from '../hooks/useReview';
import { chooseDayOrder, choosePlace, setDate, setMissingDates, tick } from '../services/decisions';
import { type FoundVisits, startOver } from '../services/pendingImport';
import { DateSheet } from './DateSheet';
import { PlaceSheet } from './PlaceSheet';

export function ImportReview({ found, diary }: { found: FoundVisits; diary: HeldDiary }): ReactElement {
  const { t } = useTranslation('transfer');
  const isLocked = !useAccess().may('manualVisits');
  const { source, items, tickedCount, newVisitCount, leftOutCount, regroup, work, save } = useReview(
    found,
    diary,
  );
  const [placeAskedFor, askForPlace] = useState<Finding>();
  /** One row, or the name of a file for all its undated rows. */
  const [dateAskedFor, askForDate] = useState<Finding | string>();
  const namesFile = found.findings.some(({ file }) => file !== found.findings[0]?.file);

  function giveDate(date: FoundDate): void {
    if (typeof dateAskedFor === 'string') {
      setMissingDates(dateAskedFor, date);
      regroup();
    } else if (dateAskedFor) setDate(dateAskedFor, date);
    askForDate(undefined);
  }

  function chooseOrder(order: DayOrder): void {
    chooseDayOrder(order);
    regroup();
  }

  async function discard(): Promise<void> {
    const question = { title: t('review.discard'), confirmLabel: t('startOver'), isDestructive: true };
    if (!found.hasDecisions || (await askToConfirm(question))) startOver();
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    if ('group' in item)
      return <Heading className="pt-2">{t(`review.group.${item.group}`, { rows: item.count })}</Heading>;
    return (
      <FindingCard
        {...item}
        namesFile={namesFile}
        onTick={tick}
        onChoose={choosePlace}
        onSearch={askForPlace}
        onSetDate={askForDate}
      />
    );
  }

  const notes = [
    leftOutCount > 0 && t('review.leftOut', { rows: leftOutCount }),
    isLocked && t('review.premium'),
  ];
  const footer =
    tickedCount + leftOutCount === 0 ? (
      <Button label={t('review.chooseOther')} onPress={startOver} />
    ) : (
      <>
        <Button
          glyph={isLocked ? Lock : undefined}
          label={
            tickedCount > 0 && newVisitCount === 0
              ? t('review.addPhotos')
              : t('review.add', { count: newVisitCount })
          }
          isDisabled={tickedCount === 0}
          onPress={() => save()}
        />
        {notes.some(Boolean) && (
          <Words kind="meta" tone="muted" className="text-center">
            {notes.filter(Boolean).join(' ')}
          </Words>
        )}
      </>
    );

  return (
    <WorkPage
      isBare
      title={t('review.title')}
      work={work}
      workLabel={t('review.adding')}
      footer={footer}
      onStartOver={() => void discard()}
    >
      <View className={`flex-1 ${work.share === undefined ? '' : 'pointer-events-none opacity-50'}`}>
        <LongList
          data={items}
          keyExtractor={(item) => ('group' in item ? item.group : String(item.index))}
          getItemType={(item) => ('group' in item ? 'heading' : item.standing)}
          renderItem={renderItem}
          ListHeaderComponent={
            <View className="gap-3 pb-2">
              <ReviewSummary source={source} found={found} isAllInDiary={tickedCount + leftOutCount === 0} />
              <DateQuestions findings={found.findings} onChooseOrder={chooseOrder} onDateFile={askForDate} />
            </View>
          }
        />
      </View>
      {placeAskedFor && <PlaceSheet finding={placeAskedFor} onClose={() => askForPlace(undefined)} />}
      {dateAskedFor !== undefined && <DateSheet onSet={giveDate} onClose={() => askForDate(undefined)} />}
    </WorkPage>
  );
}
