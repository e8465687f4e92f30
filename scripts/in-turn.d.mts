export function inTurn<Result>(name: string, work: () => Result | Promise<Result>): Promise<Result>;
