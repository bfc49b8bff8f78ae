export const vaccines = {};
