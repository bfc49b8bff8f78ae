export const weight = {};
