export const visitPhotoTables = '';
