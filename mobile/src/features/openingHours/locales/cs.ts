export const cs = {
  day: { Mo: 'po', Tu: 'út', We: 'st', Th: 'čt', Fr: 'pá', Sa: 'so', Su: 'ne', PH: 'svátky' },
  datePattern: 'D. M.',
  allYear: 'Celý rok',
  daily: 'Denně',
  closed: 'Zavřeno',
  allDay: 'Nonstop',
  laterRowHolds: 'Kde se řádky překrývají, platí ten nižší.',
};
