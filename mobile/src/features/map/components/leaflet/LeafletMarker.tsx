import type { Position } from '@castles/core/geo';
import { divIcon, type Map as LeafletMap, marker as createMarker } from 'leaflet';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

/** More than a map is high: within a level Leaflet puts the lower marker on top. */
const LEVEL_STEP = 10_000;

interface LeafletMarkerProps {
  map: LeafletMap;
  at: Position;
  side: number;
  level: number;
  label: string;
  isSelected?: boolean;
  /** Makes it a button. */
  onPress?: () => void;
  children: ReactNode;
}

/** Pins its children to a position. Leaflet takes the taps, because it can tell one from a drag. */
export function LeafletMarker(props: LeafletMarkerProps): ReactElement {
  const { map, at, side, level, label, isSelected, onPress, children } = props;
  const [{ content, marker }] = useState(() => {
    const html = document.createElement('div');
    const icon = divIcon({ html, className: '', iconSize: [side, side] });
    const options = {
      icon,
      interactive: Boolean(onPress),
      keyboard: Boolean(onPress),
      autoPanOnFocus: false,
    };
    return { content: html, marker: createMarker([at.lat, at.lon], options) };
  });
  const press = useEffectEvent(() => onPress?.());

  useEffect(() => {
    marker.addTo(map).on({
      click: () => press(),
      keydown: ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press(),
    });
    return () => void marker.remove().off('click keydown');
  }, [map, marker]);

  useEffect(() => void marker.setLatLng([at.lat, at.lon]), [marker, at.lat, at.lon]);

  useEffect(() => {
    const element = marker.setZIndexOffset(level * LEVEL_STEP).getElement();
    if (!element) return;
    element.role ??= 'img';
    element.ariaLabel = label;
    element.ariaCurrent = isSelected ? 'true' : null;
  }, [map, marker, level, label, isSelected]);

  return createPortal(children, content);
}
