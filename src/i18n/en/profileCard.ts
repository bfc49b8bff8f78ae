export const profileCard = {};
