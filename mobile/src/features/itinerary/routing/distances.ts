import type { LatLng } from '../../../shared/geo/coordinates';
import { getDistanceKm } from '../../../shared/geo/distance';

/** Gains below this are floating-point error; accepting them could make a search loop forever. */
export const MIN_GAIN_KM = 1e-6;

/** Kilometres between two points, by their indices. */
export type DistanceMatrix = number[][];

export function createDistanceMatrix(points: LatLng[]): DistanceMatrix {
  const matrix: DistanceMatrix = [];
  points.forEach((from, row) => {
    matrix.push(
      points.map((to, column) => (column < row ? matrix[column]![row]! : getDistanceKm(from, to))),
    );
  });
  return matrix;
}

/** Returns the sum of the straight-line distances between consecutive `points`. */
export function getRouteLengthKm(points: LatLng[]): number {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + getDistanceKm(points[index]!, point), 0);
}
