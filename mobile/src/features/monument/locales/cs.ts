export const cs = {
  title: 'Památka',
  missing: { title: 'Památka nenalezena', message: 'Odkaz může být chybný. Zkuste ji vyhledat podle názvu.' },
  search: 'Hledat památky',
  showOnMap: 'Ukázat na mapě',
  fact: { type: 'Typ', region: 'Kraj', condition: 'Přístupnost' },
};
