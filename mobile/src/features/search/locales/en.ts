export const en = {
  title: 'Search',
  field: 'Name or municipality',
  recent: 'Recent',
  notable: 'Notable places',
  nearMisses: 'No match. Did you mean one of these?',
  none: 'Nothing found',
  tryOther: 'Check the spelling, or try the nearest town.',
};
