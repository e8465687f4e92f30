export const en = {
  day: { Mo: 'Mon', Tu: 'Tue', We: 'Wed', Th: 'Thu', Fr: 'Fri', Sa: 'Sat', Su: 'Sun', PH: 'holidays' },
  datePattern: 'D MMM',
  dayPattern: 'ddd D MMM',
  state: {
    openUntil: 'Open today until {{until}}',
    openBetween: 'Open {{from}}–{{until}}',
    opensAt: 'Opens today at {{opensAt}}',
    closed: 'Closed now',
    free: 'Freely accessible',
    unknown: 'Hours unknown',
  },
  opensOn: 'Next open on {{day}}',
  allYear: 'All year',
  daily: 'Daily',
  closed: 'Closed',
  allDay: 'Open 24 hours',
  laterRowHolds: 'Where rows overlap, the lower one applies.',
};
