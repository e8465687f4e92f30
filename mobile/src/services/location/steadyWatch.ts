import type { Fix } from '@castles/core/models/fix';

/** Starts reporting fixes, and returns the way to stop. */
export type Watch = (onFix: (fix: Fix) => void) => () => void;

/** Short enough for two tries before a fix is too old to check in with. */
const SILENCE_MS = 10_000;

/** Browsers and iOS may report nothing to someone who stands still, but a new watch always reports. */
export function steadyWatch(watch: Watch): Watch {
  return (onFix) => {
    let timer = setTimeout(restart, SILENCE_MS);
    let stop = watch(report);

    function expectFix(): void {
      clearTimeout(timer);
      timer = setTimeout(restart, SILENCE_MS);
    }

    function report(fix: Fix): void {
      expectFix();
      onFix(fix);
    }

    function restart(): void {
      expectFix();
      // In this order: Chromium tells a new watch nothing while a silent one is still running.
      stop();
      stop = watch(report);
    }

    return () => {
      clearTimeout(timer);
      stop();
    };
  };
}
