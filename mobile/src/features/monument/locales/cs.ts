export const cs = {};
