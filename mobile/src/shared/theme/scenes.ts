import bridgeDusk from '@assets/scenes/bridge-dusk.webp';
import craterSunrise from '@assets/scenes/crater-sunrise.webp';
import hanokBlossom from '@assets/scenes/hanok-blossom.webp';
import hillsideVillage from '@assets/scenes/hillside-village.webp';
import lighthouseBeach from '@assets/scenes/lighthouse-beach.webp';
import nightMarket from '@assets/scenes/night-market.webp';
import noodleTable from '@assets/scenes/noodle-table.webp';
import palaceAutumn from '@assets/scenes/palace-autumn.webp';
import seasideCafe from '@assets/scenes/seaside-cafe.webp';
import teaTerraces from '@assets/scenes/tea-terraces.webp';
import tombsMoonlight from '@assets/scenes/tombs-moonlight.webp';

/** The bundled 16:9 illustrations. */
export const scenes = {
  bridgeDusk,
  craterSunrise,
  hanokBlossom,
  hillsideVillage,
  lighthouseBeach,
  nightMarket,
  noodleTable,
  palaceAutumn,
  seasideCafe,
  teaTerraces,
  tombsMoonlight,
};

export type SceneName = keyof typeof scenes;
