export const mistakeTables = ``;
