export const profileCard = {
  title: 'Profile card',
  share: 'Share',
  loading: 'Preparing the card',
  failedTitle: 'The card could not be prepared',
  privacy: 'No location, microchip or phone number is on the card.',
  born: 'Born {{date}}',
  days_one: 'day together',
  days_other: 'days together',
  cities_one: 'city',
  cities_other: 'cities',
  badges_one: 'badge',
  badges_other: 'badges',
};
