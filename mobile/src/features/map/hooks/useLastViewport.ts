import { useEffect, useState } from 'react';
import { readLastViewport } from '../services/lastViewport';
import type { Viewport } from '../types';

/** Undefined while it is being read, and null on the first launch. */
export function useLastViewport(): Viewport | null | undefined {
  const [viewport, setViewport] = useState<Viewport | null>();
  useEffect(() => void readLastViewport().then(setViewport), []);
  return viewport;
}
