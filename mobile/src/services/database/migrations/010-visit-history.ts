export const visitHistoryTables = ``;
