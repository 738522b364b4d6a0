import type { Region } from '@/shared/api/types';

import { getImageUrl } from './urls';

export const regions = {
  jeju: {
    id: 'region-jeju',
    name: 'Jeju',
    lat: 33.38,
    lng: 126.55,
    bbox: [126.1, 33.1, 127, 33.6],
    popularityRank: 1,
    coverUrl: getImageUrl('craterSunrise'),
    videoCount: 3,
  },
  busan: {
    id: 'region-busan',
    name: 'Busan',
    lat: 35.15,
    lng: 129.07,
    bbox: [128.8, 35, 129.3, 35.4],
    popularityRank: 2,
    coverUrl: getImageUrl('bridgeDusk'),
    videoCount: 2,
  },
  seoul: {
    id: 'region-seoul',
    name: 'Seoul',
    lat: 37.57,
    lng: 126.98,
    bbox: [126.76, 37.42, 127.19, 37.7],
    popularityRank: 3,
    coverUrl: getImageUrl('palaceAutumn'),
    videoCount: 1,
  },
} satisfies Record<string, Region>;

export const regionAliases: Record<string, string[]> = {
  [regions.jeju.id]: ['jeju-do', '제주도'],
  [regions.busan.id]: ['부산'],
  [regions.seoul.id]: ['서울'],
};
