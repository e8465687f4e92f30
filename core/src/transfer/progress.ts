/** Long work calls this often, with the share done from 0 to 1. It rejects once the work is cancelled. */
export type Progress = (share: number) => Promise<void>;

export class Cancelled extends Error {}

const SLICE_MS = 50;

/** Work runs on the thread that draws the screen, so it pauses now and then to let a tap on Cancel through. */
export function pacedProgress(signal: AbortSignal, show: (share: number) => void): Progress {
  let sliceStart = Date.now();
  return async (share) => {
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      show(share);
      await new Promise((resume) => setTimeout(resume));
      sliceStart = Date.now();
    }
    if (signal.aborted) throw new Cancelled();
  };
}

/** The progress of one of `count` equal steps. */
export function stepOf(progress: Progress, index: number, count: number): Progress {
  return (share) => progress((index + share) / count);
}
