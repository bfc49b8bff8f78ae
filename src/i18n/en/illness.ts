export const illness = {};
