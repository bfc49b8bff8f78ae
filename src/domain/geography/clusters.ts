import Supercluster from 'supercluster';

import { type Bounds, getBounds, MAX_ZOOM } from './camera';
import type { Coordinates } from './coordinates';

/** Points. Somewhat more than a pin's diameter, so that pins do not overlap. */
const CLUSTER_RADIUS = 56;
/** Clusters exist for whole zoom levels. This far below one, its pins are already a diameter apart. */
const EARLY_SPLIT_ZOOM = 0.2;

export interface Cluster {
  id: number;
  coordinates: Coordinates;
  pinCount: number;
}

export interface ClusterExtent {
  bounds: Bounds;
  /** The zoom at which the cluster splits. Null when its pins still overlap at `MAX_ZOOM`. */
  expansionZoom: number | null;
}

/** Groups pins that would overlap, for every zoom level. */
export class ClusterIndex<Pin extends Coordinates> {
  private readonly index = new Supercluster<{ pin: Pin }>({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM });

  constructor(pins: Pin[]) {
    this.index.load(
      pins.map((pin) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
        properties: { pin },
      })),
    );
  }

  listVisible({ west, south, east, north }: Bounds, zoom: number): { pins: Pin[]; clusters: Cluster[] } {
    const pins: Pin[] = [];
    const clusters: Cluster[] = [];
    const features = this.index.getClusters(
      [west, south, east, north],
      Math.min(Math.floor(zoom + EARLY_SPLIT_ZOOM), MAX_ZOOM),
    );
    for (const { geometry, properties } of features) {
      const [lng, lat] = geometry.coordinates as [number, number];
      if ('pin' in properties) pins.push(properties.pin as Pin);
      else
        clusters.push({
          id: properties.cluster_id,
          coordinates: { lat, lng },
          pinCount: properties.point_count,
        });
    }
    return { pins, clusters };
  }

  listPins(cluster: Cluster, maxCount = Infinity): Pin[] {
    return this.index.getLeaves(cluster.id, maxCount).map(({ properties }) => properties.pin);
  }

  getExtent(cluster: Cluster): ClusterExtent {
    const expansionZoom = this.index.getClusterExpansionZoom(cluster.id);
    return {
      bounds: getBounds(this.listPins(cluster)),
      expansionZoom: expansionZoom > MAX_ZOOM ? null : expansionZoom,
    };
  }
}
