export const savedDetailTables = '';
