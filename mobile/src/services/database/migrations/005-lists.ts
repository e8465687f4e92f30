export const listTables = '';
