/** A phone's storage needs no preparing; a browser's does. */
export const prepareStorage = (): Promise<void> => Promise.resolve();
