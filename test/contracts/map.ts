import type { MapTileCache } from '../../src/platform/map';
import type { ComponentProbe } from './componentProbe';

interface MarkerSubject extends ComponentProbe {
  listLabels(role: 'button' | 'img'): Promise<string[]>;
  pressMarker(label: string): Promise<void>;
}

/** Each method resolves once the map is idle. */
interface CameraSubject extends ComponentProbe {
  longPressCenter(): Promise<void>;
  /** Drags the map so that its centre moves east. */
  dragEast(): Promise<void>;
  getCenterMarkerLabel(): Promise<string | null>;
}

const HANGZHOU = { lat: 30.25, lng: 120.14 };
const SHANGHAI = { lat: 31.23, lng: 121.47 };
const PARK = { id: 'park', label: 'West Lake', coordinates: HANGZHOU, isPressable: true };
const CAFE = { id: 'cafe', label: 'Bund cafe', coordinates: SHANGHAI, isPressable: true };

export const MAP_PROPS = {
  mapStyle: { version: 8, sources: {}, layers: [{ id: 'background', type: 'background' }] },
  camera: { center: HANGZHOU, zoom: 6 },
  transitionDurationMs: 0,
  isInteractive: true,
  markers: [],
};

function matchCoordinates({ lat, lng }) {
  return { lat: expect.closeTo(lat), lng: expect.closeTo(lng) };
}

async function showMap<Subject extends ComponentProbe>(createSubject: () => Promise<Subject>, props = {}) {
  const map = await createSubject();
  await map.setProps({ ...MAP_PROPS, ...props });
  return map;
}

async function getLastCamera(map: ComponentProbe) {
  return (await map.listCalls('onCameraChange')).at(-1);
}

export function describeMapMarkerContract(createSubject: () => Promise<MarkerSubject>) {
  describe('MapView marker contract', () => {
    it('labels a pressable marker as a button', async () => {
      const map = await showMap(createSubject, { markers: [PARK] });
      expect(await map.listLabels('button')).toEqual(['West Lake']);
    });

    it('labels a marker without a handler as an image', async () => {
      const map = await showMap(createSubject, { markers: [{ ...PARK, isPressable: false }] });
      expect(await map.listLabels('img')).toEqual(['West Lake']);
    });

    it('calls the handler of the pressed marker only', async () => {
      const map = await showMap(createSubject, { markers: [PARK, CAFE] });
      await map.pressMarker('Bund cafe');
      expect(await map.listCalls('onMarkerPress')).toEqual(['cafe']);
    });

    it('removes a marker that is no longer passed', async () => {
      const map = await showMap(createSubject, { markers: [PARK, CAFE] });
      await map.setProps({ markers: [CAFE] });
      expect(await map.listLabels('button')).toEqual(['Bund cafe']);
    });
  });
}

export function describeMapCameraContract(createSubject: () => Promise<CameraSubject>) {
  describe('MapView camera contract', () => {
    it('reports the coordinates of a long press', async () => {
      const map = await showMap(createSubject);
      await map.longPressCenter();
      expect(await map.listCalls('onLongPress')).toEqual([matchCoordinates(HANGZHOU)]);
    });

    it('draws a marker at its coordinates', async () => {
      const map = await showMap(createSubject, { markers: [CAFE, PARK] });
      expect(await map.getCenterMarkerLabel()).toBe('West Lake');
    });

    it('moves to a new camera', async () => {
      const map = await showMap(createSubject);
      await map.setProps({ camera: { center: SHANGHAI, zoom: 9 } });
      expect(await getLastCamera(map)).toEqual({ center: matchCoordinates(SHANGHAI), zoom: 9 });
    });

    it('reports the camera after a gesture', async () => {
      const map = await showMap(createSubject);
      await map.dragEast();
      expect((await getLastCamera(map)).center.lng).toBeGreaterThan(HANGZHOU.lng);
    });

    it('stays where a gesture left it when other props change', async () => {
      const map = await showMap(createSubject);
      await map.dragEast();
      const draggedCamera = await getLastCamera(map);
      await map.setProps({ markers: [PARK], transitionDurationMs: 1 });
      expect(await getLastCamera(map)).toEqual(draggedCamera);
    });

    it('returns from a gesture to an equal camera with a new identity', async () => {
      const map = await showMap(createSubject);
      await map.dragEast();
      await map.setProps({ camera: { ...MAP_PROPS.camera } });
      expect(await getLastCamera(map)).toEqual({ center: matchCoordinates(HANGZHOU), zoom: 6 });
    });

    it('ignores a gesture when it is not interactive', async () => {
      const map = await showMap(createSubject, { isInteractive: false });
      await map.longPressCenter();
      expect(await map.listCalls('onLongPress')).toEqual([]);
    });
  });
}

export function describeMapTileCacheContract(getTileCache: () => MapTileCache | Promise<MapTileCache>) {
  describe('MapTileCache contract', () => {
    it('can be cleared before any map was shown', async () => {
      await expect((await getTileCache()).clearTiles()).resolves.toBeUndefined();
    });
  });
}
