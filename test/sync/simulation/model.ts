import { pragueDay } from '../../../core/src/pragueTime';

/**
 * What users did, and what may follow from it. It shares no code with the merge. Each edit has a note of its own,
 * which names the version that a device showed when the next change was made.
 */
export function diaryModel() {
  const visits = new Map();
  let turn = 0;

  const deletionsOf = (visit) => visit.changes.filter(({ isDeletion }) => isDeletion);

  /** The changes that may win: never one that was built upon, and among honest clocks only the latest. */
  function possibleWinners({ changes, hasMetRestore }) {
    const isClamped = changes.some(({ isFuture }) => isFuture);
    // A restore forgets which stamps were clamped, so an old change that is sent again counts as new.
    if (isClamped && hasMetRestore) return changes;
    const tips = changes.filter(({ isReplaced }) => !isReplaced);
    if (isClamped) return tips;
    const latest = tips
      .map(({ stamp }) => stamp)
      .sort()
      .at(-1);
    const tied = tips.filter(({ stamp }) => stamp === latest);
    return tied.some(({ isDeletion }) => isDeletion) ? tied.filter(({ isDeletion }) => isDeletion) : tied;
  }

  /** A bare visit may give way to its twin, and go with it if that was deleted afterwards, by any clock involved. */
  function mayGiveWay(visit, diary) {
    const [made] = visit.changes;
    const twins = [...visits.values()].filter(
      (other) => other !== visit && other.owner === visit.owner && other.day && other.day === visit.day,
    );
    const isAfter = (deletion) => deletion.turn > made.turn || deletion.stamp >= made.stamp || made.isFuture;
    return twins.some((twin) => diary.has(twin.id) || deletionsOf(twin).some(isAfter));
  }

  return {
    recorded(owner, { id, method, monumentId, visitedAt, note }, stamping) {
      const day = method === 'gps' ? `${monumentId} ${pragueDay(visitedAt)}` : null;
      visits.set(id, { id, owner, day, changes: [{ note, turn: turn++, ...stamping }] });
    },
    changed(shown, change) {
      const { changes } = visits.get(shown.id);
      changes.find(({ note, isDeletion }) => !isDeletion && note === shown.note).isReplaced = true;
      changes.push({ turn: turn++, ...change });
    },
    adopted: (guest, owner) => visits.forEach((visit) => visit.owner === guest && (visit.owner = owner)),
    restored: () => visits.forEach((visit) => (visit.hasMetRestore = true)),
    ownerOf: (id) => visits.get(id).owner,

    /** What is wrong with an account's diary once everything has synced. */
    faultsIn(owner, rows) {
      const diary = new Map(rows.map((row) => [row.id, row]));
      const own = [...visits.values()].filter((visit) => visit.owner === owner);
      const faults = own.flatMap((visit) => {
        const winners = possibleWinners(visit);
        const row = diary.get(visit.id);
        const story = JSON.stringify(visit);
        if (!row) {
          const isExplained = winners.some(
            ({ isDeletion, note }) => isDeletion || (!note && mayGiveWay(visit, diary)),
          );
          return isExplained ? [] : `lost: ${story}`;
        }
        if (winners.every(({ isDeletion }) => isDeletion)) return `returned: ${story}`;
        return winners.some(({ note }) => note === row.note) ? [] : `wrong version ${row.note}: ${story}`;
      });
      const bareDays = own.filter(({ id, day }) => day && diary.get(id)?.note === null).map(({ day }) => day);
      const doubled = bareDays.filter((day, index) => bareDays.indexOf(day) !== index);
      return [...faults, ...doubled.map((day) => `doubled: ${day}`)];
    },
  };
}
