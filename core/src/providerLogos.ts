import apple from '@iconify-icons/logos/apple';
import google from '@iconify-icons/logos/google-icon';
import type { BrowserProvider } from './models/user';

const svgOf = ({ width, height, body }: typeof google): string =>
  `<svg viewBox="0 0 ${width} ${height}" aria-hidden="true">${body}</svg>`;

/** As SVG, for the sign-in buttons in the app and on the web. The providers' rules forbid other colours. */
export const PROVIDER_LOGOS: Record<BrowserProvider, string> = { google: svgOf(google), apple: svgOf(apple) };
