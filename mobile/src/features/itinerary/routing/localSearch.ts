import { MIN_GAIN_KM } from './distances';
import { exchangeEdges, type Path } from './path';

const MAX_SEGMENT_LENGTH = 3;

/** 1 follows the visiting order; -1 goes against it. */
type Direction = 1 | -1;

/**
 * 2-opt: joins `node` to a neighbour that is closer than its successor, by reversing the nodes
 * between them. Returns the nodes whose edges changed, or `null` if no such move shortens `path`.
 */
function applyTwoOpt(path: Path, node: number, direction: Direction): number[] | null {
  const { distances, nodes, indices } = path;
  const successor = nodes[indices[node]! + direction];
  if (successor === undefined) return null;
  const fromNode = distances[node]!;

  for (const neighbor of path.neighbors[node]!) {
    const firstGain = fromNode[successor]! - fromNode[neighbor]!;
    if (firstGain <= 0) break;
    const afterNeighbor = nodes[indices[neighbor]! + direction];
    if (afterNeighbor === undefined) continue;

    const secondGain = distances[neighbor]![afterNeighbor]! - distances[successor]![afterNeighbor]!;
    if (firstGain + secondGain > MIN_GAIN_KM) {
      exchangeEdges(path, [node, successor], [neighbor, afterNeighbor]);
      return [node, successor, neighbor, afterNeighbor];
    }
  }
  return null;
}

/**
 * Or-opt: moves a short segment that begins at `first` next to one of that node's neighbours.
 * Returns the nodes whose edges changed, or `null` if no such move shortens `path`.
 */
function applyOrOpt(path: Path, first: number, direction: Direction): number[] | null {
  const { distances, nodes, indices } = path;
  const firstIndex = indices[first]!;
  const before = nodes[firstIndex - direction];
  if (before === undefined) return null;
  const fromFirst = distances[first]!;

  for (let length = 1; length <= MAX_SEGMENT_LENGTH; length++) {
    const last = nodes[firstIndex + (length - 1) * direction]!;
    const after = nodes[firstIndex + length * direction];
    if (after === undefined) return null;
    const fromLast = distances[last]!;
    const removalGain = fromFirst[before]! + fromLast[after]! - distances[before]![after]!;

    for (const neighbor of path.neighbors[first]!) {
      const partialGain = removalGain - fromFirst[neighbor]!;
      if (partialGain <= 0) break;
      const offset = (indices[neighbor]! - firstIndex) * direction;
      if (offset >= -1 && offset <= length) continue;

      for (let side = -1; side <= 1; side += 2) {
        const adjacent = nodes[indices[neighbor]! + side];
        if (adjacent === undefined) continue;
        if (partialGain + distances[neighbor]![adjacent]! - fromLast[adjacent]! > MIN_GAIN_KM) {
          const [from, to] = side === direction ? [neighbor, adjacent] : [adjacent, neighbor];
          // Two exchanges insert the segment between `from` and `to`, reversed; a third restores it.
          exchangeEdges(path, [before, first], [from, to]);
          exchangeEdges(path, [before, from], [after, last]);
          if (from === neighbor) exchangeEdges(path, [from, last], [first, to]);
          return [before, after, first, last, neighbor, adjacent];
        }
      }
    }
  }
  return null;
}

/** Shortens `path` around `startNodes`, and around each changed edge, until no move gains. */
export function improvePath(path: Path, startNodes: number[]): void {
  const pendingNodes = new Set(startNodes);
  // Iteration over a Set also visits the values that are added during it.
  for (const node of pendingNodes) {
    pendingNodes.delete(node);
    const changedNodes =
      applyTwoOpt(path, node, 1) ??
      applyTwoOpt(path, node, -1) ??
      applyOrOpt(path, node, 1) ??
      applyOrOpt(path, node, -1);
    changedNodes?.forEach((changedNode) => pendingNodes.add(changedNode));
  }
}
