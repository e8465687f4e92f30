/** Whose a row on the phone is: an account's id, or `GUEST`. */
export type Owner = string;

export const GUEST: Owner = 'guest';
