import type { PhotoPicker } from '../../src/platform/photos';

interface Scenario {
  /** The number of photos that the owner tries to choose. Zero cancels. */
  chosenCount: number;
  isCameraRefused?: boolean;
}

const PHOTO = { path: expect.stringMatching(/^\//), takenOn: null, coordinates: null };

export function describePhotoPickerContract(createPicker: (scenario: Scenario) => Promise<PhotoPicker>) {
  describe('PhotoPicker contract', () => {
    it.each([1, 2])('returns at most %i library photos', async (maxCount) => {
      const picker = await createPicker({ chosenCount: 3 });
      const photos = Array(maxCount).fill(PHOTO);
      expect(await picker.pickPhotos('library', maxCount)).toEqual({ status: 'picked', photos });
    });

    it('returns one photo from the camera', async () => {
      const picker = await createPicker({ chosenCount: 1 });
      expect(await picker.pickPhotos('camera', 9)).toEqual({ status: 'picked', photos: [PHOTO] });
    });

    it.each(['library', 'camera'] as const)('reports a cancelled %s', async (source) => {
      const picker = await createPicker({ chosenCount: 0 });
      expect(await picker.pickPhotos(source, 9)).toEqual({ status: 'cancelled' });
    });

    it('reports a refused camera', async () => {
      const picker = await createPicker({ chosenCount: 1, isCameraRefused: true });
      expect(await picker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
    });

    it('opens the library without the camera permission', async () => {
      const picker = await createPicker({ chosenCount: 1, isCameraRefused: true });
      expect(await picker.pickPhotos('library', 1)).toMatchObject({ status: 'picked' });
    });

    it('has no pending photos after an ordinary launch', async () => {
      const picker = await createPicker({ chosenCount: 1 });
      expect(await picker.takePendingPhotos()).toEqual([]);
    });
  });
}
