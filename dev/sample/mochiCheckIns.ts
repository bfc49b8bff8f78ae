import type { CalendarDate } from '../../src/domain/dates';
import type { PlaceType } from '../../src/domain/schemas';
import { defineSave, type SaveEvent } from './history';
import type { SamplePhotos } from './photos';

type CheckInRow = [
  name: string,
  date: CalendarDate,
  placeName: string,
  placeType: PlaceType,
  lat: number,
  lng: number,
  description: string,
];

// prettier-ignore
const CHECK_INS_BY_CITY: Record<string, CheckInRow[]> = {
  Hangzhou: [
    ['west-lake', '2023-09-09', 'Su Causeway', 'park', 30.2445, 120.1385, 'Six bridges, and she sat down on each.'],
    ['vet', '2023-11-02', 'West Lake Vets', 'vet_clinic', 30.2741, 120.1302, 'Very brave, for a biscuit.'],
    ['taiziwan', '2024-03-24', 'Taiziwan Park', 'park', 30.2278, 120.1377, 'Tulips everywhere. None eaten.'],
    ['bao', '2024-05-18', 'Bao’s garden', 'friends_home', 30.2862, 120.0981, 'Two hours of running in circles.'],
    ['groomer', '2024-07-06', 'Fluff & Bubbles', 'grooming_shop', 30.2794, 120.1621, 'Left enough fur for a second dog.'],
    ['xixi', '2024-11-17', 'Xixi Wetland', 'park', 30.2706, 120.0632, 'Reeds, boats and one rude goose.'],
    ['longjing', '2025-04-20', 'Longjing tea house', 'cafe', 30.2213, 120.1034, 'They bring her water before our tea.'],
    ['pet-store', '2025-10-11', 'Canal Pet Market', 'pet_store', 30.3196, 120.1374, 'Tried every bed and chose the box.'],
    ['baoshi', '2026-01-19', 'Baoshi Hill', 'mountain', 30.2632, 120.1411, 'Snow on the pagoda and on her nose.'],
    ['noodles', '2026-02-22', 'Riverside Noodles', 'restaurant', 30.2094, 120.2011, 'A terrace table and a plain egg.'],
    ['xianghu', '2026-04-02', 'Xianghu lawn', 'park', 30.1452, 120.2213, 'Birthday picnic.'],
    ['nine-creeks', '2026-05-01', 'Nine Creeks', 'other', 30.2034, 120.1092, 'Swam in all nine.'],
  ],
  Shaoxing: [
    ['east-lake', '2023-10-01', 'East Lake', 'park', 29.9985, 120.6221, 'First trip. Slept through the boat ride.'],
    ['cangqiao', '2025-11-15', 'Cangqiao Street', 'restaurant', 30.0041, 120.5732, 'Fascinated by the stinky tofu.'],
  ],
  Shanghai: [
    ['west-bund', '2024-04-13', 'West Bund', 'park', 31.1843, 121.4602, 'More dogs than she knew existed.'],
    ['anfu', '2024-04-14', 'Anfu Road café', 'cafe', 31.2152, 121.4391, 'Photographed by eleven strangers.'],
    ['gucun', '2026-03-22', 'Gucun Park', 'park', 31.3432, 121.3712, 'Wore cherry petals all the way home.'],
  ],
  Huangshan: [
    ['huangshan', '2024-10-02', 'Huangshan foothills', 'mountain', 30.0712, 118.1803, 'Walked up. Was carried down.'],
    ['hongcun', '2024-10-03', 'Hongcun guest house', 'hotel', 30.0036, 117.9853, 'Guarded the courtyard from a leaf.'],
  ],
  Suzhou: [
    ['jinji', '2025-04-04', 'Jinji Lake', 'park', 31.3121, 120.6962, 'Chased a kite for half the shore.'],
    ['pingjiang', '2025-04-05', 'Pingjiang Road', 'cafe', 31.3152, 120.6291, 'Watched the boats from a windowsill.'],
  ],
  Wenzhou: [
    ['yandang', '2025-10-03', 'Yandang Mountain', 'mountain', 28.3702, 121.0603, 'Told the waterfall to be quiet.'],
    ['nanxi', '2025-10-04', 'Nanxi River', 'park', 28.3312, 120.7381, 'Captain of a bamboo raft.'],
  ],
  Ningbo: [
    ['dongqian', '2026-06-05', 'Dongqian Lake', 'park', 29.7672, 121.6631, 'A stop to stretch all four legs.'],
    ['shipu', '2026-06-06', 'Shipu harbour inn', 'hotel', 29.2052, 121.9412, 'The whole town smells of fish. Bliss.'],
    ['songlan', '2026-06-07', 'Songlan beach', 'beach', 29.4331, 121.9612, 'Barked at every single wave.'],
  ],
};

const FAVORITE_NAMES = [
  'west-lake',
  'bao',
  'xixi',
  'longjing',
  'baoshi',
  'west-bund',
  'huangshan',
  'jinji',
  'songlan',
];

export function listMochiCheckIns(photos: SamplePhotos): SaveEvent[] {
  const photosByPlaceType: Partial<Record<PlaceType, string[]>> = {
    beach: [photos.dogBeach, photos.beach],
    mountain: [photos.dogMountain],
    park: [photos.park],
  };
  const photosByName: Record<string, string[]> = {
    baoshi: [photos.dogSnow],
    jinji: [photos.dogPark, photos.park],
    xianghu: [photos.dogPark],
    'west-lake': [photos.dogPark],
  };
  return Object.entries(CHECK_INS_BY_CITY).flatMap(([city, rows]) =>
    rows.map(([name, date, placeName, placeType, lat, lng, description]) =>
      defineSave(date, 'checkIns', {
        id: `check-in-${name}`,
        petId: 'mochi',
        placeName,
        placeType,
        city,
        lat,
        lng,
        date,
        description,
        favorite: FAVORITE_NAMES.includes(name),
        photoUris: photosByName[name] ?? photosByPlaceType[placeType] ?? [],
      }),
    ),
  );
}
