/** A browser announces the roles `alert` and `status` by itself. */
export function announce(_text: string): void {}
