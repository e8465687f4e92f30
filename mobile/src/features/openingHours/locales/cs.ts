export const cs = {
  day: { Mo: 'po', Tu: 'út', We: 'st', Th: 'čt', Fr: 'pá', Sa: 'so', Su: 'ne', PH: 'svátky' },
  datePattern: 'D. M.',
  dayPattern: 'dddd D. M.',
  state: {
    openUntil: 'Dnes otevřeno do {{until}}',
    openBetween: 'Otevřeno {{from}}–{{until}}',
    opensAt: 'Dnes otevřeno od {{opensAt}}',
    closed: 'Nyní zavřeno',
    free: 'Volně přístupné',
    unknown: 'Otevírací dobu neznáme',
  },
  opensOn: 'Příště otevřeno: {{day}}',
  allYear: 'Celý rok',
  daily: 'Denně',
  closed: 'Zavřeno',
  allDay: 'Nonstop',
  laterRowHolds: 'Kde se řádky překrývají, platí ten nižší.',
};
