import { scenes } from '@/shared/theme/scenes';

import foodTent from './covers/food-tent.webp';
import hanokSunset from './covers/hanok-sunset.webp';
import islandBridge from './covers/island-bridge.webp';
import mapTable from './covers/map-table.webp';
import peaksLake from './covers/peaks-lake.webp';
import pineBeach from './covers/pine-beach.webp';
import tangerineGuardians from './covers/tangerine-guardians.webp';

/** The illustrations for plans that have no video thumbnail to show. */
export const defaultCovers = [
  scenes.craterSunrise,
  scenes.bridgeDusk,
  pineBeach,
  mapTable,
  scenes.hanokBlossom,
  foodTent,
  islandBridge,
  scenes.palaceAutumn,
  peaksLake,
  scenes.tombsMoonlight,
  tangerineGuardians,
  hanokSunset,
];
