import type { Position } from '@castles/core/geo';
import type { Fix } from '@castles/core/models/fix';
import { isAbroad } from '@castles/core/regionOutlines';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/feedback/toasts';
import { aroundUser, uncovering } from '../services/flights';
import { rememberViewport } from '../services/lastViewport';
import { wholeCountry, withinZoomRange } from '../services/viewport';
import type { Band, Size, Viewport } from '../types';

export interface Camera {
  start: Viewport;
  flight: Viewport | undefined;
  /** Where the map rests, or is flying to. */
  current(): Viewport;
  flyTo(viewport: Viewport): void;
  zoomBy(steps: number): void;
  /** Brings a place out from under the controls, if they cover it. */
  uncover(place: Position | undefined, free: Band): void;
  /** Flies to the user, at once or when the first fix comes. */
  locate(): void;
  /** The user is moving the map, so no late fix may take it from them. */
  yieldToUser(): void;
  settle(viewport: Viewport): void;
}

/** Decides where the map looks. `last` is where it was left, and null on the first launch. */
export function useCamera(size: Size, last: Viewport | null, fix: Fix | undefined): Camera {
  const { t } = useTranslation('map');
  const [start] = useState(() => last ?? wholeCountry(size));
  const [flight, setFlight] = useState<Viewport>();
  const [wantsUser, setWantsUser] = useState<'firstLaunch' | 'asked' | null>(last ? null : 'firstLaunch');
  const viewport = useRef(start);

  function settle(reached: Viewport): void {
    viewport.current = reached;
    rememberViewport(reached);
  }

  function flyTo(target: Viewport): void {
    setWantsUser(null);
    setFlight({ ...target });
    settle(target);
  }

  // From here on it is no first launch, even if the map never moves.
  useEffect(() => rememberViewport(viewport.current), []);

  const meetUser = useEffectEvent((user: Fix) => {
    if (!isAbroad(user)) return flyTo(aroundUser(user, viewport.current));
    if (wantsUser === 'firstLaunch') return setWantsUser(null);
    showToast(t('locate.abroad'));
    flyTo(wholeCountry(size));
  });
  useEffect(() => void (wantsUser && fix && meetUser(fix)), [wantsUser, fix]);

  return {
    start,
    flight,
    current: () => viewport.current,
    flyTo,
    zoomBy: (steps) => flyTo({ ...viewport.current, zoom: withinZoomRange(viewport.current.zoom + steps) }),
    uncover(place, free) {
      const view = place && uncovering(place, free, viewport.current, size);
      if (view) flyTo(view);
    },
    locate: () => setWantsUser('asked'),
    yieldToUser: () => setWantsUser(null),
    settle,
  };
}
