import type { ComponentProps, ComponentType } from 'react';
import { MonthGrid as SharedMonthGrid } from '@/components/ui/MonthGrid';

/** @deprecated Use the shared one. */
export const MonthGrid: ComponentType<ComponentProps<typeof SharedMonthGrid> & { counts?: undefined }> =
  SharedMonthGrid;
