import { getEastwardOffset, type Bounds } from '@/shared/geo/coordinates';
import { getLongitudeSpan } from '@/shared/geo/viewport';
import { geoArea } from 'd3-geo';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type Atlas = Topology<{ countries: GeometryCollection }>;

interface LandPolygon {
  rings: Position[][];
  bounds: Bounds;
}

/** Natural Earth's public-domain country outlines, at two resolutions. */
export interface Land {
  coarse: LandPolygon[];
  detailed: LandPolygon[];
}

/** A wider view has too many detailed vertices to draw on every frame. */
const MAX_DETAILED_SPAN = 45;

function getRingBounds(ring: Position[]): Bounds {
  return ring.reduce<Bounds>(
    ([west, south, east, north], [lng = 0, lat = 0]) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [180, 90, -180, -90],
  );
}

function readPolygons(json: unknown): LandPolygon[] {
  const atlas = json as Atlas;
  const countries = feature(atlas, atlas.objects.countries);
  return (countries as FeatureCollection<Polygon | MultiPolygon>).features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map((rings) => ({ rings, bounds: getRingBounds(rings[0] ?? []) }));
}

let cachedLand: Land | undefined;

/** Loads the outlines on first use, because they are larger than the rest of the app. */
export async function loadLand(): Promise<Land> {
  const [coarse, detailed] = await Promise.all([
    import('world-atlas/countries-110m.json'),
    import('world-atlas/countries-10m.json'),
  ]);
  cachedLand ??= { coarse: readPolygons(coarse.default), detailed: readPolygons(detailed.default) };
  return cachedLand;
}

function hasOverlap(a: Bounds, b: Bounds): boolean {
  const hasLongitudeOverlap =
    getEastwardOffset(a[0], b[0]) <= getLongitudeSpan(a) ||
    getEastwardOffset(b[0], a[0]) <= getLongitudeSpan(b);
  return hasLongitudeOverlap && a[1] <= b[3] && b[1] <= a[3];
}

export function getVisibleLand(land: Land, view: Bounds): MultiPolygon {
  const polygons = getLongitudeSpan(view) > MAX_DETAILED_SPAN ? land.coarse : land.detailed;
  const coordinates = polygons
    .filter(({ bounds }) => hasOverlap(bounds, view))
    .map(({ rings }) => rings)
    // A few islets have reversed winding, which d3 reads as the rest of the globe.
    .filter((rings) => geoArea({ type: 'Polygon', coordinates: rings }) < 2 * Math.PI);
  return { type: 'MultiPolygon', coordinates };
}
