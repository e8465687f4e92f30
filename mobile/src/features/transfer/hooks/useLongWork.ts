import { FileProblem } from '@castles/core/transfer/fileProblem';
import { Cancelled, pacedProgress, type Progress } from '@castles/core/transfer/progress';
import { useEffect, useRef, useState } from 'react';
import { logError } from '@/services/errors/logError';

export interface LongWork {
  /** From 0 to 1 while the work runs. */
  share: number | undefined;
  error: unknown;
  run: (work: (progress: Progress) => Promise<unknown>) => void;
  cancel: () => void;
}

/** One piece of work at a time, with its progress. Leaving the screen cancels it. */
export function useLongWork(): LongWork {
  const [state, setState] = useState<{ share?: number; error?: unknown }>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function run(work: (progress: Progress) => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    setState({ share: 0 });
    try {
      await work(pacedProgress(running.current.signal, (share) => setState({ share })));
      setState({});
    } catch (error) {
      if (!(error instanceof Cancelled || error instanceof FileProblem)) logError('import or export', error);
      setState(error instanceof Cancelled ? {} : { error });
    } finally {
      running.current = undefined;
    }
  }

  return {
    share: state.share,
    error: state.error,
    run: (work) => void run(work),
    cancel: () => running.current?.abort(),
  };
}
