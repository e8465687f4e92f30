import XmlBuilder from 'fast-xml-builder';
import type { Position } from '../geo';

export interface GpxWaypoint extends Position {
  name: string;
  description?: string | null;
  /** An ISO instant. */
  time?: string;
}

/** XML cannot hold these characters, even escaped. */
// eslint-disable-next-line no-control-regex
const FORBIDDEN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

/** GPX 1.1 with the waypoints in their order. */
export function writeGpx(name: string, waypoints: readonly GpxWaypoint[]): string {
  const document = {
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Castle Visit Tracker',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name },
      // The schema fixes this order of elements.
      wpt: waypoints.map((waypoint) => ({
        '@lat': waypoint.lat.toFixed(6),
        '@lon': waypoint.lon.toFixed(6),
        time: waypoint.time && new Date(waypoint.time).toISOString(),
        name: waypoint.name,
        desc: waypoint.description || undefined,
      })),
    },
  };
  const builder = new XmlBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });
  return builder.build(document).replace(FORBIDDEN, '');
}
