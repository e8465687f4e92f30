export const en = {
  title: 'Statistics',
  share: 'Share of all monuments',
  percent: '{{share}}%',
  collected: '{{visited, number}} of {{monuments, number}} collected',
  byType: 'By type',
  byRegion: 'By region',
  byYear: 'By year',
  regionMap: 'Map of regions: {{visited}} of {{all}} visited',
  legend: 'Visits',
  empty: {
    title: 'Nothing to count yet',
    message: 'Your first visit starts the counts and colours its region.',
    action: 'Open the map',
  },
};
