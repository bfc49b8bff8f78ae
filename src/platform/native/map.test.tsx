import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  describeMapCameraContract,
  describeMapMarkerContract,
  describeMapTileCacheContract,
  MAP_PROPS,
} from '../../../test/contracts/map';
import { markerControls, mountProbe } from '../../../test/contracts/reactNativeSubjects';
import { nativeModules } from '../../../test/nativeModules';
import { mapTileCache, MapView } from './map';

const { MLRNCameraModule, MLRNOfflineModule } = nativeModules;
const CAMERA_TAG = 7;

// The test renderer has no native views, and so no view tags.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => CAMERA_TAG);

function queryHostElements(propName) {
  return screen.container.queryAll(({ props }) => propName in props);
}

function getNativeMap() {
  return queryHostElements('mapStyle')[0];
}

function receivesTouches(element) {
  if (StyleSheet.flatten(element.props.style)?.pointerEvents === 'none') return false;
  return !element.parent || receivesTouches(element.parent);
}

/** The library creates the native map after its first layout. Returns the view state that the map starts with. */
async function loadNativeMap() {
  await fireEvent(queryHostElements('onLayout')[0], 'layout');
  return queryHostElements('initialViewState')[0].props.initialViewState;
}

/** Plays the native map, whose view state is `{ center: [lng, lat], zoom }`. */
async function createSubject() {
  const probe = await mountProbe(MapView);
  let viewState = null;

  function moveCamera({ center, zoom }) {
    viewState = { center, zoom };
    getNativeMap().props.onRegionDidChange({ nativeEvent: viewState });
  }

  MLRNCameraModule.setStop.mockImplementation(async (_cameraTag, stop) => moveCamera(stop));
  return {
    ...probe,
    ...markerControls,
    async setProps(changes) {
      await probe.setProps(changes);
      if (viewState) return;
      viewState = await loadNativeMap();
      await fireEvent(getNativeMap(), 'didFinishLoadingStyle');
    },
    async longPressCenter() {
      if (receivesTouches(getNativeMap()))
        await fireEvent(getNativeMap(), 'longPress', { nativeEvent: { lngLat: viewState.center } });
    },
    async dragEast() {
      const [lng, lat] = viewState.center;
      await act(() => moveCamera({ ...viewState, center: [lng + 1, lat] }));
    },
    async getCenterMarkerLabel() {
      const marker = queryHostElements('lngLat').find(
        ({ props }) => `${props.lngLat}` === `${viewState.center}`,
      );
      return marker?.queryAll(({ props }) => props.accessible)[0].props['aria-label'];
    },
  };
}

describeMapMarkerContract(createSubject);
describeMapCameraContract(createSubject);
describeMapTileCacheContract(() => mapTileCache);

it('clears MapLibre’s ambient cache', async () => {
  await mapTileCache.clearTiles();
  expect(MLRNOfflineModule.clearAmbientCache).toHaveBeenCalledTimes(1);
});

it('passes the style as JSON', async () => {
  await (await createSubject()).setProps(MAP_PROPS);
  expect(JSON.parse(getNativeMap().props.mapStyle)).toEqual(MAP_PROPS.mapStyle);
});

it('lets a screen reader activate a marker', async () => {
  const map = await createSubject();
  const marker = { id: 'park', label: 'Park', coordinates: { lat: 30, lng: 120 }, isPressable: true };
  await map.setProps({ ...MAP_PROPS, markers: [marker] });
  await fireEvent(screen.getByLabelText('Park'), 'accessibilityAction');
  expect(await map.listCalls('onMarkerPress')).toEqual(['park']);
});

describe('before the style has loaded', () => {
  let probe;

  beforeEach(async () => {
    MLRNCameraModule.setStop.mockReset();
    probe = await mountProbe(MapView);
    await probe.setProps(MAP_PROPS);
    await loadNativeMap();
  });

  it('does not report the native map’s default camera', async () => {
    await fireEvent(getNativeMap(), 'regionDidChange', { nativeEvent: { center: [0, 0], zoom: 0 } });
    expect(await probe.listCalls('onCameraChange')).toEqual([]);
  });

  it('defers the move to a new camera', async () => {
    await probe.setProps({ camera: { center: { lat: 31, lng: 121 }, zoom: 9 } });
    await fireEvent(getNativeMap(), 'didFinishLoadingStyle');
    expect(MLRNCameraModule.setStop.mock.calls).toMatchObject([[CAMERA_TAG, { center: [121, 31], zoom: 9 }]]);
  });
});
