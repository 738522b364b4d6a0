import type { RequestHandler } from 'msw';

import type { Video } from '@/shared/api/types';

import { findById } from '../errors';
import type { FakeServer } from '../server';
import { getPage, http } from './http';
import { matchesName, matchesRegion } from './search';

const videoFilters: Record<string, (video: Video, value: string) => boolean> = {
  region: (video, text) => matchesRegion({ id: video.regionId, name: video.regionName }, text),
  regionId: (video, regionId) => video.regionId === regionId,
  length: (video, tripLength) => video.tripLength === tripLength,
  moods: (video, moods) => video.moods.some((mood) => moods.split(',').includes(mood)),
  creator: (video, creatorName) => video.creatorName === creatorName,
  providerVideoId: (video, providerVideoId) => video.providerVideoId === providerVideoId,
};

export function createCatalogHandlers({ catalog }: FakeServer): RequestHandler[] {
  return [
    http.get('/videos', ({ request, response }) => {
      const filters = [...new URL(request.url).searchParams].filter(([, value]) => value !== '');
      const videos = catalog.videos.filter(
        (video) =>
          video.isAvailable &&
          filters.every(([name, value]) => videoFilters[name]?.(video, value) ?? true),
      );
      return response(200).json(getPage(videos, request.url));
    }),
    http.get('/videos/{id}', ({ params, response }) =>
      response(200).json(findById(catalog.videos, params.id)),
    ),
    http.get('/regions', ({ request, response }) =>
      response(200).json(getPage(catalog.regions, request.url)),
    ),
    http.get('/regions/{id}', ({ params, response }) => {
      const region = findById(catalog.regions, params.id);
      const videos = catalog.videos.filter(({ regionId }) => regionId === region.id);
      const attractions = catalog.places
        .filter(({ regionId }) => regionId === region.id)
        .map((place) => ({
          place,
          score: catalog.spotScores[place.id] ?? null,
          videoCount: videos.filter(({ places }) => places.some((row) => row.place.id === place.id))
            .length,
        }))
        .sort((first, second) => (second.score ?? 0) - (first.score ?? 0));
      return response(200).json({ ...region, placeCount: attractions.length, videos, attractions });
    }),
    http.get('/suggestions', ({ query, response }) => {
      const text = query.get('q');
      const creators = new Set(catalog.videos.map(({ creatorName }) => creatorName));
      return response(200).json({
        regions: catalog.regions.filter((region) => matchesRegion(region, text)),
        places: catalog.places.filter(({ name, localName }) => matchesName(name + localName, text)),
        creators: [...creators].filter((creator) => matchesName(creator, text)),
      });
    }),
    http.get('/articles', ({ request, query, response }) => {
      const kind = query.get('kind');
      const articles = catalog.articles.filter((article) => !kind || article.kind === kind);
      return response(200).json(getPage(articles, request.url));
    }),
    http.get('/articles/{id}', ({ params, response }) =>
      response(200).json(findById(catalog.articles, params.id)),
    ),
  ];
}
