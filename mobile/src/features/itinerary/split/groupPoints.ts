import type { LatLng } from '@/shared/geo/coordinates';

import { createDistanceMatrix, MIN_GAIN_KM, type DistanceMatrix } from '../routing/distances';
import { createRandom } from '../routing/random';

const MAX_START_COUNT = 5;
/** Limits starts × points, so that the largest plan still splits without a long pause. */
const POINT_BUDGET = 400;

interface Partition {
  readonly distances: DistanceMatrix;
  /** The group of each point. */
  groups: number[];
  /** The number of points in each group. */
  sizes: number[];
  /** `costs[group][point]` is the sum of the distances from the point to the group's points. */
  costs: number[][];
}

function updateGroup(partition: Partition, point: number, sign: 1 | -1): void {
  const group = partition.groups[point]!;
  const distances = partition.distances[point]!;
  partition.sizes[group]! += sign;
  partition.costs[group] = partition.costs[group]!.map(
    (cost, other) => cost + sign * distances[other]!,
  );
}

function assignPoint(partition: Partition, point: number, group: number): void {
  if (partition.groups[point] !== undefined) updateGroup(partition, point, -1);
  partition.groups[point] = group;
  updateGroup(partition, point, 1);
}

/** Moves `point` to a smaller group that is closer to it. Returns whether it did. */
function applyMove(partition: Partition, point: number): boolean {
  const { groups, sizes, costs } = partition;
  const source = groups[point]!;
  const target = sizes.findIndex(
    (size, group) =>
      size < sizes[source]! && costs[source]![point]! - costs[group]![point]! > MIN_GAIN_KM,
  );
  if (target === -1) return false;
  assignPoint(partition, point, target);
  return true;
}

/** Swaps the groups of `point` and the best of `partners`, if that gains. Returns whether it did. */
function applySwap(partition: Partition, point: number, partners: number[]): boolean {
  const { distances, groups, costs } = partition;
  const source = groups[point]!;
  const sourceCosts = costs[source]!;
  let bestPartner: number | null = null;
  let bestGain = MIN_GAIN_KM;

  for (const partner of partners) {
    if (groups[partner] === source) continue;
    const targetCosts = costs[groups[partner]!]!;
    const costBefore = sourceCosts[point]! + targetCosts[partner]!;
    const costAfter = targetCosts[point]! + sourceCosts[partner]! - 2 * distances[point]![partner]!;
    if (costBefore - costAfter > bestGain) {
      bestPartner = partner;
      bestGain = costBefore - costAfter;
    }
  }
  if (bestPartner === null) return false;
  assignPoint(partition, point, groups[bestPartner]!);
  assignPoint(partition, bestPartner, source);
  return true;
}

function improvePartition(partition: Partition, freePoints: number[]): void {
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const point of freePoints) {
      if (applyMove(partition, point) || applySwap(partition, point, freePoints)) hasChanged = true;
    }
  }
}

function getTotalCost({ groups, costs }: Partition): number {
  return groups.reduce((sum, group, point) => sum + costs[group]![point]!, 0);
}

/**
 * Returns a group from 0 to `groupCount - 1` for each of `points`. A point keeps its entry in
 * `fixedGroups` unless that is `null`. The others make the group sizes as equal as possible, and
 * then the sum of the distances within groups as small as the search can.
 */
export function groupPoints(
  points: LatLng[],
  fixedGroups: (number | null)[],
  groupCount: number,
): number[] {
  const distances = createDistanceMatrix(points);
  const freePoints = [...points.keys()].filter((point) => fixedGroups[point] === null);
  const getRandom = createRandom(1);
  const startCount = Math.min(MAX_START_COUNT, Math.ceil(POINT_BUDGET / points.length));

  const partitions = Array.from({ length: startCount }, () => {
    const sizes = Array.from({ length: groupCount }, () => 0);
    const partition: Partition = {
      distances,
      groups: [],
      sizes,
      costs: sizes.map(() => points.map(() => 0)),
    };
    fixedGroups.forEach((group, point) => {
      if (group !== null) assignPoint(partition, point, group);
    });
    const unassignedPoints = [...freePoints];
    while (unassignedPoints.length > 0) {
      const [point] = unassignedPoints.splice(Math.floor(getRandom() * unassignedPoints.length), 1);
      assignPoint(partition, point!, sizes.indexOf(Math.min(...sizes)));
    }
    improvePartition(partition, freePoints);
    return partition;
  });
  return partitions.reduce((best, next) => (getTotalCost(next) < getTotalCost(best) ? next : best))
    .groups;
}
