export const cs = {
  record: 'Zapsat návštěvu',
  addManually: 'Přidat ručně',
  whyLocation: 'Poloha potvrdí, že jste u památky.',
  north: 'S',
  away: '{{distance}} od vás',
  reading: '{{distance}} od vás · přesnost ±{{accuracy}}',
  inReach: 'V dosahu',
  locating: {
    title: 'Hledáme vaši polohu',
    message: 'GPS nepotřebuje mobilní signál, jen výhled na oblohu.',
  },
  weak: {
    title: 'Slabý signál GPS, zkuste to znovu',
    message: 'Poodejděte od zdí a stromů. Bez mobilního signálu může první zaměření trvat i minutu.',
  },
  here: { title: 'Jste na místě', message: 'Jedním klepnutím si návštěvu uložíte do deníku.' },
  tooFar: {
    title: 'Příliš daleko',
    message: 'Památka leží {{way}}. Přibližte se na {{radius}}; vzdálenost se za chůze obnovuje.',
  },
  tooImprecise: {
    title: 'Polohu nelze potvrdit',
    message: 'Potřebujeme přesnost aspoň {{accuracy}}. Vyjděte na volné prostranství, měříme dál.',
  },
  uncertain: {
    title: 'Slabý signál GPS',
    message: 'Z tak nepřesné polohy nepoznáme, zda jste na místě. Vyjděte na volné prostranství, měříme dál.',
  },
  already: {
    title: 'Dnes už zapsáno',
    message: 'Návštěvu z {{time}} máte v deníku. Další si můžete zapsat zítra.',
    since: 'V deníku od {{time}}',
    open: 'Otevřít návštěvu',
  },
  recorded: {
    title: 'Návštěva zapsána',
    safe: 'Signál není třeba: návštěva je bezpečně v tomto telefonu.',
    safeUntilSent: 'Návštěva je bezpečně v tomto telefonu a zálohuje se, až bude signál.',
    next: 'Kam dál',
    places_one: '{{count, number}} místo ve sbírce',
    places_few: '{{count, number}} místa ve sbírce',
    places_other: '{{count, number}} míst ve sbírce',
    addNote: 'Poznámka',
  },
  unknown: {
    title: 'Tato památka v katalogu není',
    message: 'Odkaz je možná chybný, nebo novější než katalog v tomto telefonu.',
    action: 'Hledat památky',
  },
};
