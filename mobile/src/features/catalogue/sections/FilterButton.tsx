import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useAccess, useWithPremium } from '@/data/plan/useAccess';
import { FilterSheet } from './FilterSheet';

interface FilterButtonProps {
  /** `framed` is an icon for use over the map. */
  look: 'chip' | 'icon' | 'framed';
  sorting?: ReactNode;
}

/** Opens the filter, or the Paywall. */
export function FilterButton({ look, sorting }: FilterButtonProps): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const { may } = useAccess();
  const [isOpen, setOpen] = useState(false);
  const isLocked = !may('filters');
  const label = t('filter.open');
  const open = useWithPremium('filter', 'filters', () => setOpen(true));
  return (
    <>
      {look === 'chip' ? (
        <Chip glyph={SlidersHorizontal} label={label} isLocked={isLocked} onPress={open} />
      ) : (
        <IconButton
          glyph={SlidersHorizontal}
          isFramed={look === 'framed'}
          label={isLocked ? `${label}, ${t('common:needsPremium')}` : label}
          onPress={open}
        />
      )}
      {isOpen && !isLocked && <FilterSheet sorting={sorting} onClose={() => setOpen(false)} />}
    </>
  );
}
