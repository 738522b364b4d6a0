import type { Region } from '@/shared/api/types';

import { regionAliases } from '../catalog/regions';

function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function matchesName(name: string, text: string): boolean {
  return normalizeName(name).includes(normalizeName(text));
}

export function matchesRegion({ id, name }: Pick<Region, 'id' | 'name'>, text: string): boolean {
  return [name, ...(regionAliases[id] ?? [])].some((alias) => matchesName(alias, text));
}
