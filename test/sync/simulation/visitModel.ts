import { pragueDay } from '../../../core/src/pragueTime';

/** What users did to visits, and which visits and versions may follow from it. It shares no code with the merge. */
export function visitModel() {
  const visits = new Map();
  let turn = 0;

  const twinsOf = (visit) =>
    [...visits.values()].filter(
      (other) => other !== visit && other.owner === visit.owner && other.day && other.day === visit.day,
    );

  /** The changes that may win: never one that was built upon, and among honest clocks only the latest. */
  function possibleWinners({ changes }) {
    const tips = changes.filter(({ isReplaced }) => !isReplaced);
    if (changes.some(({ isFuture }) => isFuture)) return tips;
    const latest = tips
      .map(({ stamp }) => stamp)
      .sort()
      .at(-1);
    const tied = tips.filter(({ stamp }) => stamp === latest);
    return tied.some(({ isDeletion }) => isDeletion) ? tied.filter(({ isDeletion }) => isDeletion) : tied;
  }

  /** A visit may be merged into its twin, and go with it if that was deleted afterwards, by any clock involved. */
  function mayGiveWay(visit, change, diary) {
    const isAfter = (deletion) =>
      deletion.turn > change.turn || deletion.stamp >= change.stamp || deletion.isFuture;
    return twinsOf(visit).some(
      (twin) => diary.has(twin.id) || twin.changes.some((other) => other.isDeletion && isAfter(other)),
    );
  }

  function faultOf(visit, diary) {
    const winners = possibleWinners(visit);
    const row = diary.get(visit.id);
    if (!row)
      return !winners.some((change) => change.isDeletion || mayGiveWay(visit, change, diary)) && 'visit lost';
    if (winners.every(({ isDeletion, wentWithTwin }) => isDeletion || wentWithTwin)) return 'visit returned';
    if (twinsOf(visit).some(({ id }) => diary.has(id))) return 'visit doubled';
    // A twin brings notes of its own, and a photo leaves the note to the other changes.
    const isRightNote = ({ note, isPhoto }) => note === row.note || isPhoto || twinsOf(visit).length > 0;
    return !winners.some(isRightNote) && `wrong version ${row.note}`;
  }

  return {
    recorded(owner, { id, method, monumentId, visitedAt }, change) {
      const day = method === 'gps' ? `${monumentId} ${pragueDay(visitedAt)}` : null;
      visits.set(id, { id, owner, day, changes: [{ turn: turn++, ...change }] });
    },
    /** `shown` is the version that the device had. Its history names the changes that made it. */
    changed(shown, change) {
      const visit = visits.get(shown.id);
      const { ownEdit = shown.id, edits = [] } = shown.history ?? {};
      for (const before of visit.changes) before.isReplaced ||= before.name === ownEdit;
      for (const merged of change.isDeletion ? twinsOf(visit).flatMap(({ changes }) => changes) : []) {
        merged.wentWithTwin ||= edits.includes(merged.name) && change;
      }
      visit.changes.push(Object.assign(change, { turn: turn++ }));
    },
    /** Without `ids`, all of the owner's visits. */
    moved(from, to, ids?, more?) {
      for (const visit of visits.values())
        if (visit.owner === from && (ids?.includes(visit.id) ?? true))
          Object.assign(visit, { owner: to }, more);
    },
    /**
     * A later change to something else wins with the note that it found, even one that was removed elsewhere. That
     * note is displaced only if its visit is then merged into a twin.
     */
    wasCarriedOver: (note, isDisplaced) =>
      [...visits.values()].some(
        (visit) =>
          (!isDisplaced || twinsOf(visit).length > 0) &&
          visit.changes.some(
            (change) =>
              (change.keepsNote && change.note === note) ||
              (change.deletedNote === note && visit.changes.some(({ isPhoto }) => isPhoto)),
          ),
      ),
    /** It outlived its account on one device, without what the others had done to it. */
    isInDoubt: (id) => visits.get(id).isInDoubt,
    ownerOf: (id) => visits.get(id).owner,

    /** What is wrong with an account's diary once everything has synced. */
    faultsIn(owner, rows) {
      const diary = new Map(rows.map((row) => [row.id, row]));
      const own = [...visits.values()].filter((visit) => visit.owner === owner);
      // A deletion that was itself overruled takes no twin with it.
      const final = own.map(possibleWinners).filter((winners) => winners.length === 1);
      for (const change of own.flatMap(({ changes }) => changes)) {
        change.wentWithTwin = final.some(([winner]) => winner === change.wentWithTwin);
      }
      return own.flatMap((visit) => {
        const fault = !visit.isInDoubt && faultOf(visit, diary);
        return fault ? `${fault}: ${JSON.stringify([visit, ...twinsOf(visit)])}` : [];
      });
    },
  };
}
