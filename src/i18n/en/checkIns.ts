export const checkIns = {};
