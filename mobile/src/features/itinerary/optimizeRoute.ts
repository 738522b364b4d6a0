import { MIN_GAIN_KM } from './routing/distances';
import { improvePath } from './routing/localSearch';
import { copyPath, createPath, reverseSegment, type Path } from './routing/path';
import { createRandom } from './routing/random';
import type { LatLng } from '../../shared/geo/coordinates';

// A count rather than a time limit, so that every phone computes the same route.
const ITERATIONS_PER_POINT = 3;
const MIN_ITERATION_COUNT = 200;

/** Swaps two random adjacent segments of `path`. Returns the nodes whose edges changed. */
function perturbPath(path: Path, getRandom: () => number): number[] {
  const uniqueCuts = new Set<number>();
  while (uniqueCuts.size < 3) uniqueCuts.add(1 + Math.floor(getRandom() * (path.nodes.length - 1)));
  const cuts = [...uniqueCuts].sort((left, right) => left - right);
  const changedNodes = cuts.flatMap((cut) => path.nodes.slice(cut - 1, cut + 1));

  const [start, middle, end] = cuts as [number, number, number];
  reverseSegment(path, start, middle);
  reverseSegment(path, middle, end);
  reverseSegment(path, start, end);
  return changedNodes;
}

/**
 * Returns the indices of `points` in a short visiting order that starts with 0 and ends anywhere.
 * The result is deterministic, and is the given order unless a shorter one is found.
 */
export function optimizeRoute(points: LatLng[]): number[] {
  if (points.length < 3) return [...points.keys()];

  let bestPath = createPath(points);
  improvePath(bestPath, bestPath.nodes);

  // Iterated local search: leave the local optimum at random, descend again, and keep any gain.
  const getRandom = createRandom(1);
  const iterationCount = Math.max(MIN_ITERATION_COUNT, ITERATIONS_PER_POINT * points.length);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const path = copyPath(bestPath);
    improvePath(path, perturbPath(path, getRandom));
    if (bestPath.lengthKm - path.lengthKm > MIN_GAIN_KM) bestPath = path;
  }
  return bestPath.nodes.slice(0, points.length);
}
