import { type ComponentProps, memo } from 'react';
import { MonumentRow } from '@/components/ui/MonumentRow';

interface ListedRowProps extends Omit<ComponentProps<typeof MonumentRow>, 'onPress'> {
  onPress: (monumentId: string, isChecked?: boolean) => void;
}

/** A row of a long list. Given the same `onPress` each time, it renders again only when it has changed itself. */
export const ListedRow = memo(function ListedRow({ onPress, ...row }: ListedRowProps) {
  return <MonumentRow {...row} onPress={() => onPress(row.monument.id, row.isChecked)} />;
});
