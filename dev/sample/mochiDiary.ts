import type { SaveInput } from '../../src/data/writer';
import { defineSave, type SaveEvent } from './history';
import type { SamplePhotos } from './photos';

type Entry = Omit<SaveInput<'diaryEntries'>, 'petId' | 'photoUris'> & { photoUris?: string[] };

export function listMochiDiary(photos: SamplePhotos): SaveEvent[] {
  const entries: Entry[] = [
    {
      id: 'diary-sea',
      date: '2026-06-07',
      milestoneKey: 'first_sea',
      title: 'First time seeing the sea',
      text: 'It is a very large bath and nobody made me get in. I got in anyway.',
      photoUris: [photos.dogBeach, photos.beach, photos.park],
    },
    {
      id: 'diary-socks',
      date: '2026-05-17',
      title: 'My ear is mine again',
      text: 'No more drops. To celebrate, I have moved four socks to a safer place.',
    },
    {
      id: 'diary-three',
      date: '2026-04-02',
      title: 'Three years old',
      text: 'There was a cake made of salmon. I was asked to wait for a photo. There is no photo of the cake.',
      photoUris: [photos.dogPark, photos.park],
    },
    {
      id: 'diary-mountain',
      date: '2026-03-08',
      title: 'The top of the hill',
      text: 'I checked, and there is nothing up there. We should go again next week to be sure.',
      photoUris: [photos.dogMountain],
    },
    {
      id: 'diary-snow',
      date: '2026-01-19',
      milestoneKey: 'first_snow',
      title: 'First snow',
      text: 'Someone covered the whole park in cold flour. I ate as much as I could, but there is still some left.',
      photoUris: [photos.dogSnow],
    },
    {
      id: 'diary-sofa',
      date: '2025-12-21',
      title: 'A truce on the sofa',
      text: 'The cat let me sit on the same cushion today. We did not discuss it.\n\nHe is warm, and he makes a noise like a small fridge. I stayed very still until my leg fell asleep, and then the rest of me did.',
      photoUris: [photos.bothHome],
    },
    {
      id: 'diary-raft',
      date: '2025-10-04',
      title: 'Captain Mochi',
      text: 'I stood at the front of the raft and we did not hit anything. You are welcome.',
      photoUris: [photos.dogMountain, photos.park],
    },
    {
      id: 'diary-thunder',
      date: '2025-06-14',
      title: 'Thunder',
      text: 'I was not hiding. I was guarding the underside of the bed.',
    },
    {
      id: 'diary-friend',
      date: '2024-05-18',
      milestoneKey: 'met_best_friend',
      title: 'Met a best friend',
      text: 'His name is Bao and he has hardly any legs. He is still faster than me around corners.',
      photoUris: [photos.dogPark],
    },
    {
      id: 'diary-birthday',
      date: '2024-04-02',
      milestoneKey: 'first_birthday',
      title: 'First birthday',
      text: 'They gave me a hat. It was delicious.',
    },
    {
      id: 'diary-trip',
      date: '2023-10-01',
      milestoneKey: 'first_trip',
      title: 'First trip',
      text: 'I fell asleep in one city and woke up in another. I did not know I could do that.',
      photoUris: [photos.park],
    },
    {
      id: 'diary-walk',
      date: '2023-08-05',
      milestoneKey: 'first_walk',
      title: 'First walk',
      text: 'Outside goes on for much longer than it looks from the window.',
      photoUris: [photos.dogPark],
    },
    {
      id: 'diary-bath',
      date: '2023-07-30',
      milestoneKey: 'first_bath',
      title: 'First bath',
      text: 'I had worked on that smell for weeks.',
    },
    {
      id: 'diary-name',
      date: '2023-06-28',
      milestoneKey: 'learned_name',
      title: 'Learned my name',
      text: 'When they say “Mochi”, there is sometimes chicken. I am looking into it.',
    },
    {
      id: 'diary-home',
      date: '2023-06-15',
      milestoneKey: 'came_home',
      title: 'Came home',
      text: 'There is a bowl here with my name on it, and a cat who says he was here first. I think I will keep them all.',
      photoUris: [photos.bothHome],
    },
  ];
  return entries.map((entry) =>
    defineSave(entry.date, 'diaryEntries', { petId: 'mochi', photoUris: [], ...entry }),
  );
}
