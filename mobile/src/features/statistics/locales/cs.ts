export const cs = {
  title: 'Statistiky',
  share: 'Podíl ze všech památek',
  percent: '{{share}}\u00a0%',
  collected: 'Ve sbírce {{visited, number}} z {{monuments, number}}',
  byType: 'Podle druhu',
  byRegion: 'Podle kraje',
  byYear: 'Podle roku',
  regionMap: 'Mapa krajů: navštíveno {{visited}} ze {{all}}',
  legend: 'Návštěvy',
  empty: {
    title: 'Zatím není co počítat',
    message: 'První návštěva spustí počítání a vybarví svůj kraj.',
    action: 'Otevřít mapu',
  },
};
