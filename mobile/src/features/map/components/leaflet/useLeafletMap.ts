import { latLngBounds, type Map as LeafletMap, map as createMap } from 'leaflet';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { FLIGHT_MS, MAX_ZOOM, MIN_ZOOM } from '@/features/map/services/viewport';
import type { MapCanvasProps, MapPoint, Viewport } from '@/features/map/types';

/** There is nothing to see further out, and so no way to find the country again. */
const CENTRAL_EUROPE = latLngBounds([38, 2], [60, 29]);

export function viewportOf(map: LeafletMap): Viewport {
  const { lat, lng } = map.getCenter();
  return { lat, lon: lng, zoom: map.getZoom() };
}

/** A Leaflet map in `container`, and the viewport at which it last came to rest. */
export function useLeafletMap<Point extends MapPoint>(
  container: RefObject<HTMLElement | null>,
  { size, start, flight, isStill, onPressGround, onGesture, onSettle }: MapCanvasProps<Point>,
): { map: LeafletMap | undefined; viewport: Viewport } {
  const [map, setMap] = useState<LeafletMap>();
  const [viewport, setViewport] = useState(start);

  const place = useEffectEvent((made: LeafletMap) =>
    made.setView([viewport.lat, viewport.lon], viewport.zoom),
  );
  const pressGround = useEffectEvent(() => onPressGround?.());
  const beginGesture = useEffectEvent(() => onGesture?.());
  const settle = useEffectEvent((made: LeafletMap) => {
    setViewport(viewportOf(made));
    onSettle?.(viewportOf(made));
  });

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    const moves = !isStill;
    const made = createMap(element, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxBounds: CENTRAL_EUROPE,
      zoomSnap: 0,
      // Leaflet animates a zoom step by CSS, which the painted ground could not follow.
      zoomAnimation: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      boxZoom: false,
      dragging: moves,
      touchZoom: moves,
      scrollWheelZoom: moves,
      doubleClickZoom: moves,
      keyboard: moves,
    });
    place(made);
    made.on('moveend', () => settle(made)).on('click', () => pressGround());
    const listening = new AbortController();
    for (const input of ['pointerdown', 'wheel', 'keydown']) {
      element.addEventListener(input, () => beginGesture(), { passive: true, signal: listening.signal });
    }
    setMap(made);
    return () => {
      listening.abort();
      made.off('moveend').remove();
    };
  }, [container, isStill]);

  useEffect(() => void map?.invalidateSize(), [map, size]);

  useEffect(() => {
    if (!flight) return;
    const animate = !matchMedia('(prefers-reduced-motion: reduce)').matches;
    map?.flyTo([flight.lat, flight.lon], flight.zoom, { animate, duration: FLIGHT_MS / 1000 });
  }, [map, flight]);

  return { map, viewport };
}
