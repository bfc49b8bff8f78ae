export const memoir = {};
