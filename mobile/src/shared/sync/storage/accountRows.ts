import type { Bookmark, Plan } from '@/shared/api/types';

import type { Rejection } from '../store';
import type { QueuedWrite } from '../writes';
import { packPlan, unpackPlan, type PackedPlan } from './packedPlan';
import { decodeRow, encodeRow, type RowKind } from './rowFormat';

/** All that the phone keeps for one account. */
export interface AccountSnapshot {
  plans: Plan[];
  hasLoadedPlans: boolean;
  /** Undefined until the list has loaded once. */
  bookmarks: Bookmark[] | undefined;
  writes: QueuedWrite[];
  rejections: Rejection[];
}

/** Values by `kind/id`. Android cannot read a row over 2 MB, so no row holds an unbounded list. */
export type Rows = Map<string, unknown>;

export function getRowKind(rowName: string): RowKind {
  return rowName.split('/')[0] as RowKind;
}

export function serializeRow(rowName: string, value: unknown): string {
  return encodeRow(getRowKind(rowName) === 'plan' ? packPlan(value as Plan) : value);
}

export function parseRow(rowName: string, text: string): unknown {
  const kind = getRowKind(rowName);
  const data = decodeRow(kind, text);
  return kind === 'plan' ? unpackPlan(data as PackedPlan) : data;
}

export function splitSnapshot(snapshot: AccountSnapshot): Rows {
  const rows: Rows = new Map();
  for (const plan of snapshot.plans) rows.set(`plan/${plan.id}`, plan);
  for (const bookmark of snapshot.bookmarks ?? [])
    rows.set(`bookmark/${bookmark.targetId}`, bookmark);
  if (snapshot.hasLoadedPlans) rows.set('loaded/plans', true);
  if (snapshot.bookmarks) rows.set('loaded/bookmarks', true);
  for (const queued of snapshot.writes) rows.set(`write/${queued.id}`, queued);
  for (const rejection of snapshot.rejections) rows.set(`rejection/${rejection.id}`, rejection);
  return rows;
}

function getValues<Value>(rows: Rows, kind: RowKind): Value[] {
  return [...rows].filter(([name]) => getRowKind(name) === kind).map(([, value]) => value as Value);
}

export function joinRows(rows: Rows): AccountSnapshot {
  const bookmarks = getValues<Bookmark>(rows, 'bookmark').sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const rejections = getValues<Rejection>(rows, 'rejection');
  // The app can be killed after it has stored a rejection and before it has deleted the writes.
  const writes = getValues<QueuedWrite>(rows, 'write')
    .filter(({ id }) => !rejections.some(({ writeIds }) => writeIds.includes(id)))
    .sort((first, second) => first.sequence - second.sequence);
  return {
    plans: getValues<Plan>(rows, 'plan'),
    hasLoadedPlans: rows.has('loaded/plans'),
    bookmarks: rows.has('loaded/bookmarks') ? bookmarks : undefined,
    writes,
    rejections,
  };
}
