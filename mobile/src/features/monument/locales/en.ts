export const en = {
  title: 'Monument',
  missing: { title: 'Monument not found', message: 'The link may be wrong. Try searching for it by name.' },
  search: 'Search monuments',
  showOnMap: 'Show on map',
  fact: { type: 'Type', region: 'Region', condition: 'Condition' },
};
