import type { Monument } from '@castles/core/models/monument';
import type { HeldDiary } from '@castles/core/transfer/archive/planRestore';
import {
  findDate,
  type Finding,
  type FoundDate,
  hasDateProblem,
  isBadDate,
} from '@castles/core/transfer/finding';
import type { DayOrder } from '@castles/core/transfer/writtenDate';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LongList } from '@/components/ui/LongList';
import { Heading, Words } from '@/components/ui/Words';
import { useAccess } from '@/data/plan/useAccess';
import { trustedNow } from '@/data/sync/trustedTime';
import { askToConfirm } from '@/services/feedback/dialogs';
import { DateQuestions } from '../components/DateQuestions';
import { FindingCard } from '../components/FindingCard';
import { ReviewSummary } from '../components/ReviewSummary';
import { WorkPage } from '../components/WorkPage';
import { type ReviewItem, useReview } from '../hooks/useReview';
import { decide, type FoundVisits, startOver } from '../services/pendingImport';
import { DateSheet } from './DateSheet';
import { PlaceSheet } from './PlaceSheet';

/** What a sheet over the list asks for: a row's place, a row's date, or the date of all of a file's undated rows. */
type Asking = { placeOf: Finding } | { dateOf: Finding } | { dateOfFile: string };

export function ImportReview({ found, diary }: { found: FoundVisits; diary: HeldDiary }): ReactElement {
  const { t } = useTranslation('transfer');
  const isLocked = !useAccess().may('manualVisits');
  const { source, items, tickedCount, newVisitCount, leftOutCount, regroup, work, save } = useReview(
    found,
    diary,
  );
  const [asking, setAsking] = useState<Asking>();
  const close = (): void => setAsking(undefined);
  const namesFile = found.findings.some(({ file }) => file !== found.findings[0]?.file);

  /** The choice also holds for the other open rows that are written the same way. */
  function choose(chosenFor: Finding, monument: Monument): void {
    const isAlike = (other: Finding): boolean => !other.monument && other.written === chosenFor.written;
    decide(found, (other) => (other === chosenFor || isAlike(other)) && { monument });
    close();
  }

  function setDate(date: FoundDate): void {
    if (asking && 'dateOf' in asking) decide(found, (other) => other === asking.dateOf && { date });
    if (asking && 'dateOfFile' in asking) {
      decide(
        found,
        (other) => other.file === asking.dateOfFile && hasDateProblem(other, 'missing') && { date },
      );
      regroup();
    }
    close();
  }

  function chooseOrder(order: DayOrder): void {
    decide(
      found,
      ({ date }) =>
        isBadDate(date) &&
        date.problem === 'ambiguous' && { date: findDate(date.written, trustedNow(), order) },
    );
    regroup();
  }

  async function discard(): Promise<void> {
    const question = { title: t('review.discard'), confirmLabel: t('startOver'), isDestructive: true };
    if (!found.hasDecisions || (await askToConfirm(question))) startOver();
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    if ('group' in item)
      return <Heading className="pt-2">{t(`review.group.${item.group}`, { rows: item.count })}</Heading>;
    const { finding } = item;
    return (
      <FindingCard
        row={item}
        namesFile={namesFile}
        onTick={(isWanted) => decide(found, (other) => other === finding && { isWanted })}
        onChoose={(monument) => choose(finding, monument)}
        onSearch={() => setAsking({ placeOf: finding })}
        onSetDate={() => setAsking({ dateOf: finding })}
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
              <DateQuestions
                findings={found.findings}
                onChooseOrder={chooseOrder}
                onDateFile={(file) => setAsking({ dateOfFile: file })}
              />
            </View>
          }
        />
      </View>
      {asking &&
        ('placeOf' in asking ? (
          <PlaceSheet
            finding={asking.placeOf}
            onChoose={(monument) => choose(asking.placeOf, monument)}
            onClose={close}
          />
        ) : (
          <DateSheet onSet={setDate} onClose={close} />
        ))}
    </WorkPage>
  );
}
