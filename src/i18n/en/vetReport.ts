export const vetReport = {};
