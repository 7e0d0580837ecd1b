import Supercluster from 'supercluster';

import type {MapRegion} from '@/services/map/MapView';
import type {SearchResult} from '@naranhi/core/api/search';
import type {Coordinates} from '@naranhi/core/rules/distance';

import {computeZoom, createRegionAtZoom, TILE_SIZE, type Viewport} from './region';

/** In points: about the width of a pin. */
const CLUSTER_RADIUS = 48;
/** At this level the radius covers about 20 m. Closer kindergartens stay in one cluster. */
const MAX_CLUSTER_ZOOM = 18;
/** A map settles slightly off the requested zoom, which must not round down to the level before. */
const EXPANSION_ZOOM_MARGIN = 0.25;
/** How far from the centre markers are drawn, as a fraction of the visible span. */
const OVERSCAN_RATIO = 0.65;

export type ClusterIndex = Supercluster<{result: SearchResult}, {result?: never}>;

export interface Pin {
  kind: 'pin';
  result: SearchResult;
}

export interface Cluster {
  kind: 'cluster';
  id: number;
  coordinates: Coordinates;
  size: number;
}

export function createClusterIndex(results: readonly SearchResult[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    results.map(result => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [result.lng, result.lat]},
      properties: {result},
    })),
  );
}

export function listVisibleFeatures(index: ClusterIndex, viewport: Viewport): (Pin | Cluster)[] {
  const zoom = Math.min(Math.floor(computeZoom(viewport)), MAX_CLUSTER_ZOOM);
  return index.getClusters(getBounds(viewport.region), zoom).map(({geometry, properties}) => {
    if (properties.result) return {kind: 'pin', result: properties.result};
    const [lng, lat] = geometry.coordinates as [number, number];
    return {
      kind: 'cluster',
      id: properties.cluster_id,
      coordinates: {lat, lng},
      size: properties.point_count,
    };
  });
}

/** Returns the region in which `cluster` splits, or null if it stays whole at every zoom level. */
export function getExpansionRegion(
  index: ClusterIndex,
  cluster: Cluster,
  viewport: Viewport,
): MapRegion | null {
  const zoom = index.getClusterExpansionZoom(cluster.id);
  if (zoom > MAX_CLUSTER_ZOOM) return null;
  return createRegionAtZoom(viewport, cluster.coordinates, zoom + EXPANSION_ZOOM_MARGIN);
}

export function listClusterResults(index: ClusterIndex, cluster: Cluster): SearchResult[] {
  return index.getLeaves(cluster.id, Infinity).map(leaf => leaf.properties.result);
}

function getBounds({
  lat,
  lng,
  latSpan,
  lngSpan,
}: MapRegion): [west: number, south: number, east: number, north: number] {
  const latOffset = latSpan * OVERSCAN_RATIO;
  const lngOffset = lngSpan * OVERSCAN_RATIO;
  return [lng - lngOffset, lat - latOffset, lng + lngOffset, lat + latOffset];
}
