import { ClusterIndex } from './clusters';

const worldBounds = { west: -180, south: -85, east: 180, north: 85 };
const westLake = { lat: 30.25, lng: 120.14 };
const lingyin = { lat: 30.24, lng: 120.1 };
const ningbo = { lat: 29.88, lng: 121.55 };

test('pins that would overlap form a cluster', () => {
  const { pins, clusters } = new ClusterIndex([westLake, lingyin, ningbo]).listVisible(worldBounds, 7);

  expect(pins).toEqual([ningbo]);
  expect(clusters).toMatchObject([{ pinCount: 2 }]);
});

test('a cluster splits at its expansion zoom', () => {
  const index = new ClusterIndex([westLake, lingyin]);
  const { expansionZoom } = index.getExtent(index.listVisible(worldBounds, 7).clusters[0]);

  expect(index.listVisible(worldBounds, expansionZoom).pins).toHaveLength(2);
});

test('repeat visits to one position have no expansion zoom', () => {
  const index = new ClusterIndex([westLake, { ...westLake }]);

  expect(index.getExtent(index.listVisible(worldBounds, 7).clusters[0]).expansionZoom).toBeNull();
});

test('a viewport across the antimeridian lists the pins on both sides', () => {
  const index = new ClusterIndex([{ lat: -17, lng: 178 }, { lat: -14, lng: -172 }, ningbo]);

  expect(index.listVisible({ west: 170, south: -30, east: 195, north: 0 }, 5).pins).toHaveLength(2);
});
