import { compile } from 'html-to-text';
import { oneLine } from '../catalogue/names';

export const COMMONS = 'Wikimedia Commons';
export const UNKNOWN_AUTHOR = 'Unknown author';
const LONGEST_AUTHOR = 120;

const convert = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', format: 'block' },
    { selector: 'li', format: 'block' },
    ...['img', '[style*="display:none"]', '[style*="display: none"]'].map((selector) => ({
      selector,
      format: 'skip',
    })),
  ],
});

export const htmlAsText = (html: string): string => (/[<&]/.test(html) ? convert(html) : html);

/** A name without the wiki's markings round it: "cs:User:Zp (autor:Zp)" is "Zp". */
export function plainAuthor(text: string): string {
  return oneLine(text)
    .replace(/^\(Autor: ([^)]+)\).*/, '$1')
    .replace(/^(I, |Original uploader was |This photo was taken by |photo by )/i, '')
    .replace(/\b([a-z]{2}:)?(User|Benutzer|Wikipedista):|\b(cs|de|en|pl):/g, '')
    .replace(/ \((self|talk|selbst fotografiert|autor:[^)]*)\)| \d\d:\d\d, .* \(UTC\)/g, '')
    .replace(/[\s;,:]+$/, '');
}

/** Commons gives an author as HTML: a name, a list of names, or a whole box of wishes. Empty if none is found. */
export function authorOfHtml(html: string): string {
  const lines = htmlAsText(html).split('\n').map(plainAuthor);
  // A derivative work starts with the name of its original's file.
  const names = lines.map((line) => line.replace(/^.*\.(jpe?g|png|tiff?)(: |$)/i, '')).filter(Boolean);
  const isProse = (text: string): boolean =>
    text.length > LONGEST_AUTHOR || /\b(I would|my work|please)\b/i.test(text);
  const text = [names.join('; '), names[0] ?? ''].find((each) => !isProse(each));
  if (text !== undefined) return /^(unknown( auth?or)?)+$/i.test(text) ? UNKNOWN_AUTHOR : text;
  const [, userName = ''] = /title="User:([^"/(]+)/.exec(html) ?? [];
  return plainAuthor(htmlAsText(userName));
}

/** The deed of a Creative Commons licence, from a short name such as "CC BY-SA 3.0 de". */
export function deedOf(licence: string): string | null {
  if (licence === 'CC0') return 'https://creativecommons.org/publicdomain/zero/1.0';
  const terms = /^CC (BY(?:-SA)? \d\.\d(?: [a-z]{2})?)$/.exec(licence)?.[1];
  return terms ? `https://creativecommons.org/licenses/${terms.toLowerCase().replaceAll(' ', '/')}` : null;
}
