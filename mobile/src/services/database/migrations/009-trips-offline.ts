export const tripTables = ``;
