export const catalogueNames = ``;
