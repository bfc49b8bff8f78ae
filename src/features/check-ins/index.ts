export { CheckInDetailScreen } from './CheckInDetailScreen';
export { CitiesCard } from './CitiesCard';
export { CheckInEditScreen } from './form/CheckInEditScreen';
export { MapScreen } from './MapScreen';
export { PLACE_TYPE_ICONS } from './placeTypes';
