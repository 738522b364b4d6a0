import type { Category, Plan, PlanItem } from '@/shared/api/types';

// Field names are about 40% of an item's JSON, and AsyncStorage holds 6 MB by default on Android.
type PackedItem = [
  placeId: string,
  place: [
    name: string,
    localName: string,
    category: Category,
    lat: number,
    lng: number,
    address: string,
  ],
  sourceVideoId: string | null,
  sourceStartSec: number | null,
  addedBy: string | null,
  order: number,
  day: number | null,
  note: string,
  visited: boolean,
];

export type PackedPlan = Omit<Plan, 'items'> & { items: PackedItem[] };

function packItem(item: PlanItem): PackedItem {
  const { name, localName, category, lat, lng, address } = item.place;
  return [
    item.placeId,
    [name, localName, category, lat, lng, address],
    item.sourceVideoId,
    item.sourceStartSec,
    item.addedBy,
    item.order,
    item.day,
    item.note,
    item.visited,
  ];
}

function unpackItem([placeId, packedPlace, ...fields]: PackedItem): PlanItem {
  const [name, localName, category, lat, lng, address] = packedPlace;
  const [sourceVideoId, sourceStartSec, addedBy, order, day, note, visited] = fields;
  const place = { id: placeId, name, localName, category, lat, lng, address };
  return { placeId, place, sourceVideoId, sourceStartSec, addedBy, order, day, note, visited };
}

export function packPlan(plan: Plan): PackedPlan {
  return { ...plan, items: plan.items.map(packItem) };
}

export function unpackPlan(packed: PackedPlan): Plan {
  return { ...packed, items: packed.items.map(unpackItem) };
}
