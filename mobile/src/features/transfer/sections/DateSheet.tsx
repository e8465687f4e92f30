import { findDate, type FoundDate, isBadDate } from '@castles/core/transfer/finding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OneFieldForm } from '@/components/ui/OneFieldForm';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { trustedNow } from '@/data/sync/trustedTime';

const MOST_CHARACTERS = 40;

const dateOf = (typed: string): FoundDate => findDate(typed, trustedNow());

export function DateSheet({
  onSet,
  onClose,
}: {
  onSet: (date: FoundDate) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('transfer');

  function problemWith(typed: string): string | undefined {
    const date = dateOf(typed);
    return isBadDate(date) ? t(`date.problem.${date.problem}`, { written: typed }) : undefined;
  }

  return (
    <Sheet title={t('date.title')} onClose={onClose}>
      <Words tone="muted">{t('date.hint')}</Words>
      <OneFieldForm
        label={t('date.label')}
        maxCharacters={MOST_CHARACTERS}
        blankError={t('date.problem.missing')}
        refuse={problemWith}
        submitLabel={t('date.use')}
        isBusy={false}
        onSubmit={(typed) => onSet(dateOf(typed))}
      />
    </Sheet>
  );
}
