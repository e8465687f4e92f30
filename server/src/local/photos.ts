import { createHash } from 'node:crypto';
import type { PhotosParts } from '../features/photos/routes';

const SKIES = ['#bfdbfe', '#fde68a', '#fecdd3', '#ddd6fe', '#bae6fd', '#fed7aa'];
const HILLS = ['#4d7c0f', '#3f6212', '#15803d', '#a16207'];
const CASTLE =
  'M0 200V40h16v14h16V40h16v14h16V40h16v80h30V0l35-70 35 70v120h30V70h16v14h16V70h16v14h16V70h16v130z';
/** "SAMPLE" in strokes, so that it needs no installed font. */
const WORD =
  'M24 0H0v20h24v20H0M40 40V0h24v40M40 22h24M80 40V0l15 22 15-22v40M126 40V0h24v22h-24M166 0v40h22M226 0h-24v40h24M202 20h18';

function drawSample(name: string, width: number): Buffer {
  const [sky = 0, hill = 0, shift = 0, sun = 0] = createHash('sha256').update(name).digest();
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${Math.round(width / 1.5)}" viewBox="0 0 960 640">
    <rect width="960" height="640" fill="${SKIES[sky % SKIES.length]}"/>
    <circle cx="${100 + sun * 3}" cy="130" r="56" fill="#fffbeb"/>
    <path d="${CASTLE}" transform="translate(${210 + shift} 200)" fill="#57534e"/>
    <path d="M0 640V440q480-150 960 0v200z" fill="${HILLS[hill % HILLS.length]}"/>
    <path d="${WORD}" transform="translate(310 430) scale(1.5)" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`);
}

/** The stand-in's photo source: it draws the samples, has no real photo, and calls no outside host. */
export function samplePhotos(): PhotosParts {
  return {
    source: (originUrl, width) =>
      Promise.resolve(originUrl.startsWith('sample:') ? drawSample(originUrl, width) : undefined),
  };
}
