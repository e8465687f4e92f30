export const diaryTables = '';
