import type { Article, ArticleCard } from '@/shared/api/types';

import { regions } from './regions';
import { FAKE_API_URL, getImageUrl } from './urls';

const cards: ArticleCard[] = [
  {
    imageUrl: getImageUrl('hanokBlossom'),
    altText: 'Cherry blossom over tiled roofs',
    overline: 'Spring',
    caption: 'Walk the hanok lanes before nine.',
  },
  {
    imageUrl: getImageUrl('lighthouseBeach'),
    altText: 'A red lighthouse beside a beach',
    overline: 'Summer',
    caption: 'Swim on Jeju’s north coast.',
  },
  {
    imageUrl: getImageUrl('palaceAutumn'),
    altText: 'A palace among red maples',
    overline: 'Autumn',
    caption: 'Give the palace gardens a whole afternoon.',
  },
];

export const articles = {
  jejuByBus: {
    id: 'article-jeju-by-bus',
    kind: 'article',
    title: 'Jeju without a car',
    summary: 'One coastal bus line reaches more than you would think.',
    coverUrl: getImageUrl('seasideCafe'),
    bodyUrl: `${FAKE_API_URL}/magazine/article-jeju-by-bus`,
    cardImageUrls: [],
    cards: [],
    regionId: regions.jeju.id,
    regionName: regions.jeju.name,
    publishedAt: '2026-12-12T09:00:00Z',
  },
  threeSeasons: {
    id: 'article-three-seasons',
    kind: 'cardnews',
    title: 'Korea in three seasons',
    summary: 'Where to be, and when.',
    coverUrl: getImageUrl('tombsMoonlight'),
    bodyUrl: null,
    cardImageUrls: cards.map(({ imageUrl }) => imageUrl),
    cards,
    regionId: null,
    regionName: null,
    publishedAt: '2026-11-20T09:00:00Z',
  },
} satisfies Record<string, Article>;
