import type { Fix } from '@castles/core/models/fix';

/** Starts reporting fixes, and returns the way to stop. */
export type Watch = (onFix: (fix: Fix) => void) => () => void;

/** Short enough for two tries before a fix is too old to check in with. */
const SILENCE_MS = 10_000;

/**
 * Browsers and iOS may report nothing to someone who stands still, but a new watch always reports, so a silent
 * one is started again. Only one runs at a time, for all listeners: Chromium tells a second one nothing.
 */
export function steadyWatch(watch: Watch): Watch {
  const listeners = new Set<{ onFix: (fix: Fix) => void }>();
  let latest: Fix | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stop: (() => void) | undefined;

  function expectFix(): void {
    clearTimeout(timer);
    timer = setTimeout(start, SILENCE_MS);
  }

  function start(): void {
    stop?.();
    expectFix();
    stop = watch((fix) => {
      latest = fix;
      expectFix();
      for (const { onFix } of listeners) onFix(fix);
    });
  }

  return (onFix) => {
    const listener = { onFix };
    listeners.add(listener);
    if (!stop) start();
    else if (latest) onFix(latest);

    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      clearTimeout(timer);
      stop?.();
      stop = latest = undefined;
    };
  };
}
