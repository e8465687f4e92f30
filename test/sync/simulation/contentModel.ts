/**
 * Notes, photos or list entries, each with a name of its own. One must be there in the end unless a user who had it
 * before their eyes got rid of it, and then it must be gone.
 */
export function contentModel(kind) {
  const items = new Map();
  const mark = (change) => (names) => names.forEach((name) => Object.assign(items.get(name), change));
  return {
    /** `ownerNow` tells whose it is by then, or false if that is open. */
    added: (name, ownerNow) => items.set(name, { name, ownerNow }),
    removed: mark({ isRemoved: true, mayBeGone: true }),
    /** It went with something that a later change may have brought back. */
    mayBeGone: mark({ mayBeGone: true }),
    /** A user asked for it again, perhaps while another got rid of it. */
    mayBeBack: mark({ mayBeBack: true }),
    count: () => items.size,

    /** `excused` are there rightly even if they were removed. */
    faultsIn(owner, present, excused = []) {
      return [...items.values()].flatMap(({ name, ownerNow, isRemoved, mayBeGone, mayBeBack }) => {
        const isThere = present.includes(name);
        if (ownerNow() !== owner) return isThere && ownerNow() ? `${kind} leaked: ${name}` : [];
        if (!isThere) return mayBeGone ? [] : `${kind} lost: ${name}`;
        return isRemoved && !mayBeBack && !excused.includes(name) ? `${kind} returned: ${name}` : [];
      });
    },
  };
}
