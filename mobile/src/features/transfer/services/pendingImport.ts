import type { Archive } from '@castles/core/transfer/archive/readArchive';
import type { ChosenFile } from '@castles/core/transfer/byteSource';
import type { Found } from '@castles/core/transfer/finding';
import type { Decided } from '@castles/core/transfer/review';
import { create } from 'zustand';
import type { DiaryCounts } from './diaryCounts';

export interface FoundVisits extends Found {
  step: 'review';
  /** A tap on Add that waits for Premium outlasts the app, and must not confirm a later review. */
  id: string;
  origin: 'files' | 'pasted' | 'library';
  files: readonly ChosenFile[];
  findings: Decided[];
  hasDecisions?: boolean;
}

export interface OpenedArchive {
  step: 'restore';
  files: readonly ChosenFile[];
  archive: Archive;
}

export interface ImportOutcome {
  step: 'done';
  added: DiaryCounts;
  /** What undoing needs. A restored archive has none. */
  importId?: number;
  unreadablePhotos?: number;
}

export type ImportStep = { step: 'start' } | FoundVisits | OpenedArchive | ImportOutcome;

/** Outside any screen, so that a review outlasts leaving it, signing in and the Paywall. */
export const usePendingImport = create<{ current: ImportStep; pasted: string }>(() => ({
  current: { step: 'start' },
  pasted: '',
}));

const filesOf = (step: ImportStep): readonly ChosenFile[] => ('files' in step ? step.files : []);

export function goToStep(current: ImportStep): void {
  const earlierFiles = filesOf(usePendingImport.getState().current);
  usePendingImport.setState({ current });
  if (earlierFiles !== filesOf(current)) for (const file of earlierFiles) file.release();
}

export const setPasted = (pasted: string): void => usePendingImport.setState({ pasted });

export const startOver = (): void => goToStep({ step: 'start' });
