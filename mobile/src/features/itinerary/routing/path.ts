import { createDistanceMatrix, type DistanceMatrix } from './distances';
import type { LatLng } from '../../../shared/geo/coordinates';

const NEIGHBOR_COUNT = 8;

type Edge = [from: number, to: number];

/**
 * A route under search. Its nodes are the indices of the points, plus a terminal node at distance 0
 * from all of them. The first node and the terminal never move, so any point can end the route and
 * no move needs a special case for that.
 */
export interface Path {
  readonly distances: DistanceMatrix;
  /** The nodes closest to each node, nearest first. */
  readonly neighbors: number[][];
  /** The nodes in visiting order. */
  nodes: number[];
  /** The index of each node in `nodes`. */
  indices: number[];
  lengthKm: number;
}

/** Returns the path that visits `points` in their given order. */
export function createPath(points: LatLng[]): Path {
  const nodes = [...points.keys(), points.length];
  const distances = [...createDistanceMatrix(points).map((row) => [...row, 0]), nodes.map(() => 0)];
  const neighbors = distances.map((row, node) =>
    nodes
      .filter((other) => other !== node)
      .sort((left, right) => row[left]! - row[right]!)
      .slice(0, NEIGHBOR_COUNT),
  );
  const lengthKm = points.reduce((sum, _point, node) => sum + distances[node]![node + 1]!, 0);
  return { distances, neighbors, nodes, indices: nodes.slice(), lengthKm };
}

export function copyPath(path: Path): Path {
  return { ...path, nodes: path.nodes.slice(), indices: path.indices.slice() };
}

/** Reverses the nodes from index `start` up to, but not including, index `end`. */
export function reverseSegment(path: Path, start: number, end: number): void {
  if (end - start < 2) return;
  const { distances, nodes, indices } = path;
  const fromPrevious = distances[nodes[start - 1]!]!;
  const fromNext = distances[nodes[end]!]!;
  const first = nodes[start]!;
  const last = nodes[end - 1]!;
  path.lengthKm += fromPrevious[last]! + fromNext[first]! - fromPrevious[first]! - fromNext[last]!;

  for (let left = start, right = end - 1; left < right; left++, right--) {
    const leftNode = nodes[left]!;
    const rightNode = nodes[right]!;
    nodes[left] = rightNode;
    nodes[right] = leftNode;
    indices[rightNode] = left;
    indices[leftNode] = right;
  }
}

/** Replaces the edges a–b and c–d, which point the same way along `path`, with a–c and b–d. */
export function exchangeEdges(path: Path, [a, b]: Edge, [c, d]: Edge): void {
  const { indices } = path;
  const firstCut = Math.max(indices[a]!, indices[b]!);
  const secondCut = Math.max(indices[c]!, indices[d]!);
  reverseSegment(path, Math.min(firstCut, secondCut), Math.max(firstCut, secondCut));
}
