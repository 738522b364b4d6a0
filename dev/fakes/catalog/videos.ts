import type { Place, Region, VideoDetail } from '@/shared/api/types';
import type { SceneName } from '@/shared/theme/scenes';

import { places } from './places';
import { regions } from './regions';
import { getImageUrl } from './urls';

type VideoSeed = Pick<
  VideoDetail,
  'title' | 'creatorName' | 'tripLength' | 'moods' | 'popularity'
> & {
  region: Region;
  scene: SceneName;
  timeline: [startSec: number, place: Place, note?: string][];
};

function createVideo(slug: string, { region, scene, timeline, ...seed }: VideoSeed): VideoDetail {
  return {
    ...seed,
    id: `video-${slug}`,
    providerVideoId: `demo-${slug}`,
    thumbnailUrl: getImageUrl(scene),
    regionId: region.id,
    regionName: region.name,
    publishedAt: '2026-10-03T09:00:00Z',
    placeCount: new Set(timeline.map(([, place]) => place)).size,
    isAvailable: true,
    places: timeline.map(([startSec, place, note = '']) => ({ startSec, place, note })),
  };
}

export const videos = {
  jejuEastCoast: createVideo('jeju-east-coast', {
    title: 'Two slow days on Jeju’s east coast',
    creatorName: 'Coastline Notes',
    region: regions.jeju,
    tripLength: 'n1_2',
    moods: ['food', 'healing'],
    popularity: 980,
    scene: 'lighthouseBeach',
    timeline: [
      [42, places.dongmunMarket],
      [195, places.hamdeokBeach, 'The water is clearest at low tide.'],
      [368, places.woljeongCafes],
      [591, places.seongsanPeak],
      [800, places.olleMarket],
      [964, places.teaMuseum],
    ],
  }),
  busanOnFoot: createVideo('busan-on-foot', {
    title: 'Busan on foot, hill by hill',
    creatorName: 'Stair Count',
    region: regions.busan,
    tripLength: 'day',
    moods: ['city', 'activity'],
    popularity: 940,
    scene: 'hillsideVillage',
    timeline: [
      [30, places.gamcheonVillage],
      [240, places.jagalchiMarket],
      [480, places.haeundaeBeach],
    ],
  }),
  jejuFood: createVideo('jeju-36-hours', {
    title: 'Eating across Jeju in 36 hours',
    creatorName: 'Second Helpings',
    region: regions.jeju,
    tripLength: 'n1_2',
    moods: ['food'],
    popularity: 910,
    scene: 'noodleTable',
    timeline: [
      [126, places.noodleStreet],
      [437, places.blackPorkStreet],
      [649, places.dongmunMarket],
      [900, places.noodleStreet, 'Back for a second bowl.'],
    ],
  }),
  seoulPalaces: createVideo('seoul-palaces', {
    title: 'Old Seoul in blossom season',
    creatorName: 'Stair Count',
    region: regions.seoul,
    tripLength: 'n5plus',
    moods: ['city', 'romantic'],
    popularity: 860,
    scene: 'hanokBlossom',
    timeline: [
      [55, places.gyeongbokgung],
      [310, places.bukchonVillage],
      [620, places.gwangjangMarket],
    ],
  }),
  jejuTrails: createVideo('jeju-trails', {
    title: 'Four days of Jeju trails',
    creatorName: 'Coastline Notes',
    region: regions.jeju,
    tripLength: 'n3_4',
    moods: ['nature', 'activity'],
    popularity: 720,
    scene: 'teaTerraces',
    timeline: [
      [60, places.hallasan],
      [540, places.bijarimForest],
      [870, places.seongsanPeak],
    ],
  }),
  busanAtNight: createVideo('busan-at-night', {
    title: 'Busan after the lights come on',
    creatorName: 'Second Helpings',
    region: regions.busan,
    tripLength: 'n1_2',
    moods: ['food', 'romantic'],
    popularity: 640,
    scene: 'nightMarket',
    timeline: [
      [48, places.jagalchiMarket],
      [402, places.gwangalliBeach],
    ],
  }),
};
