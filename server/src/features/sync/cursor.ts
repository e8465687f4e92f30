/** The user's counter, with the random mark that it got on reaching that value. */
export interface Head {
  counter: number;
  mark: string;
}

/**
 * `seq` is how far a device has pulled. `head` is the latest state that it was told of, which covers everything that
 * it has pushed: a backup that lacks any of that lacks this head.
 */
export interface Cursor {
  seq: number;
  head: Head;
  /** How many fields of a visit the device kept of what it has pulled. */
  knownFields: number | undefined;
}

export const writeCursor = ({ seq, head, knownFields }: Cursor): string =>
  `${seq}.${head.counter}.${head.mark}${knownFields ? `.${knownFields}` : ''}`;

export function readCursor(text: string): Cursor | null {
  const [, seq, counter, mark = '', fields] =
    /^(\d{1,15})\.(\d{1,15})\.([\w-]{0,32})(?:\.(\d{1,3}))?$/.exec(text) ?? [];
  if (!seq || Number(seq) > Number(counter)) return null;
  return {
    seq: Number(seq),
    head: { counter: Number(counter), mark },
    knownFields: Number(fields) || undefined,
  };
}
