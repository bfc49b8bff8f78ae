export const home = {
  settings: 'Settings',
};
