const TOO_FEW_TO_JUDGE = 10;

/** A source that has lost all its records, or most of many, was probably cut short or saved over. */
export const isSuspiciousLoss = (had: number, has: number): boolean =>
  has < had / 2 && (has === 0 || had >= TOO_FEW_TO_JUDGE);
