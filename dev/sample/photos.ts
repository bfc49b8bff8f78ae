import type { Store } from '../../src/data/store';
import { PETS, SCENES } from './artwork';
import { BLOOD_PANEL_RESULTS, drawLabSheet, EAR_SWAB_RESULTS } from './labSheet';

interface Drawing {
  elements: string;
  /** The visible rectangle: x, y, width and height. */
  crop: [number, number, number, number];
}

const PIXELS_PER_UNIT = 2.5;
const LANDSCAPE: Drawing['crop'] = [0, 0, 400, 300];
const PORTRAIT: Drawing['crop'] = [0, 0, 300, 400];
const SQUARE: Drawing['crop'] = [90, 80, 220, 220];

function placePet(scene: string, pet: string, centerX = 200): string {
  return `${scene}<g transform="translate(${centerX - 100} 100)">${pet}</g>`;
}

const DRAWINGS = {
  dogAvatar: { elements: placePet(SCENES.plain, PETS.dog), crop: SQUARE },
  dogBeach: { elements: placePet(SCENES.beach, PETS.dog), crop: LANDSCAPE },
  dogPark: { elements: placePet(SCENES.park, PETS.dog, 210), crop: LANDSCAPE },
  dogMountain: { elements: placePet(SCENES.mountain, PETS.dog), crop: [75, 0, 250, 300] },
  dogSnow: { elements: placePet(SCENES.snow, PETS.dog), crop: LANDSCAPE },
  catHome: { elements: placePet(SCENES.home, PETS.cat), crop: [60, 20, 280, 280] },
  bothHome: { elements: placePet(placePet(SCENES.home, PETS.cat, 262), PETS.dog, 150), crop: LANDSCAPE },
  beach: { elements: SCENES.beach, crop: LANDSCAPE },
  park: { elements: SCENES.park, crop: LANDSCAPE },
  earSwab: { elements: drawLabSheet('Ear swab cytology', EAR_SWAB_RESULTS), crop: PORTRAIT },
  bloodPanel: { elements: drawLabSheet('Blood panel', BLOOD_PANEL_RESULTS), crop: PORTRAIT },
} satisfies Record<string, Drawing>;

/** The URI of each stored drawing. */
export type SamplePhotos = Record<keyof typeof DRAWINGS, string>;

async function renderJpegBase64({ elements, crop }: Drawing): Promise<string> {
  const canvas = document.createElement('canvas');
  canvas.width = crop[2] * PIXELS_PER_UNIT;
  canvas.height = crop[3] * PIXELS_PER_UNIT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvas.width}" height="${canvas.height}" viewBox="${crop.join(' ')}">${elements}</svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.95).replace('data:image/jpeg;base64,', '');
}

/** Draws the sample photos on a canvas and adds them to the photo store. */
export async function storeSamplePhotos({ services, photos }: Store): Promise<SamplePhotos> {
  const { fileSystem } = services;
  const entries = await Promise.all(
    Object.entries(DRAWINGS).map(async ([name, drawing]) => {
      const path = `${fileSystem.cacheDirectory}/sample-${name}.jpg`;
      await fileSystem.writeBase64(path, await renderJpegBase64(drawing));
      const photoUri = await photos.addPhoto(path);
      await fileSystem.remove(path);
      return [name, photoUri];
    }),
  );
  return Object.fromEntries(entries) as SamplePhotos;
}
