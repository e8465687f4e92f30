export const draftAndDiaryTables = ``;
