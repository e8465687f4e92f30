export const en = {
  day: { Mo: 'Mon', Tu: 'Tue', We: 'Wed', Th: 'Thu', Fr: 'Fri', Sa: 'Sat', Su: 'Sun', PH: 'holidays' },
  datePattern: 'D MMM',
  allYear: 'All year',
  daily: 'Daily',
  closed: 'Closed',
  allDay: 'Open 24 hours',
  laterRowHolds: 'Where rows overlap, the lower one applies.',
};
