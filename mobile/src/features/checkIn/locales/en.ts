export const en = {
  record: 'Record visit',
  addManually: 'Add manually',
  whyLocation: 'Your position confirms that you are at the monument.',
  north: 'N',
  away: '{{distance}} away',
  reading: '{{distance}} away · accuracy ±{{accuracy}}',
  inReach: 'Within reach',
  locating: { title: 'Finding your position', message: 'GPS needs no signal, only a view of the sky.' },
  weak: {
    title: 'Weak GPS, try again',
    message: 'Step away from walls and trees. Without signal, the first position can take a minute.',
  },
  here: { title: 'You are here', message: 'One tap saves this visit to your diary.' },
  tooFar: {
    title: 'Too far',
    message: 'It lies {{way}} of you. Come within {{radius}}; the distance updates as you walk.',
  },
  tooImprecise: {
    title: 'Too far to confirm',
    message: 'Your position must be accurate to {{accuracy}}. Step into the open while we keep listening.',
  },
  uncertain: {
    title: 'Weak GPS',
    message:
      'Your position is too rough to tell whether you are there. Step into the open while we keep listening.',
  },
  already: {
    title: 'Already recorded today',
    message: 'Your visit at {{time}} is in your diary. You can record the next one tomorrow.',
    since: 'In your diary since {{time}}',
    open: 'Open the visit',
  },
  recorded: {
    title: 'Visit recorded',
    safe: 'No signal needed: this visit is safe on this phone.',
    safeUntilSent: 'This visit is safe on this phone, and is backed up when the signal returns.',
    next: 'Nearest unvisited',
    places_one: '{{count, number}} place collected',
    places_other: '{{count, number}} places collected',
    addNote: 'Add a note',
  },
  unknown: {
    title: 'This monument is not in the catalogue',
    message: 'The link may be wrong, or newer than the catalogue on this phone.',
    action: 'Search monuments',
  },
};
