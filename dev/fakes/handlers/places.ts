import type { RequestHandler } from 'msw';

import type { GeocodeResult, Place, PlaceDetail, PopularSpot } from '@/shared/api/types';

import type { Catalog } from '../catalog/catalog';
import { geocoderPlaces } from '../catalog/places';
import { DomainError, findById } from '../errors';
import type { FakeServer } from '../server';
import { getPage, http } from './http';
import { matchesName } from './search';

const MAX_GEOCODE_RESULTS = 5;
const SPOT_PAGE_SIZE = 250;

function getSpots({ places, spotScores }: Catalog): (PopularSpot & { place: Place })[] {
  const updatedAt = '2026-12-01T09:00:00Z';
  return places
    .flatMap((place) => {
      const score = spotScores[place.id];
      return score === undefined ? [] : { placeId: place.id, place, score, updatedAt };
    })
    .sort((first, second) => second.score - first.score);
}

function isInsideBbox({ lat, lng }: Place, bbox: string): boolean {
  const [west = -180, south = -90, east = 180, north = 90] = bbox.split(',').map(Number);
  const isInLongitudes = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudes && lat >= south && lat <= north;
}

function getPlaceDetail(catalog: Catalog, place: Place): PlaceDetail {
  const videos = catalog.videos.flatMap((video) => {
    const row = video.places.find((candidate) => candidate.place.id === place.id);
    return row ? { startSec: row.startSec, video } : [];
  });
  const spotIndex = getSpots(catalog)
    .filter((spot) => spot.place.regionId === place.regionId)
    .findIndex(({ placeId }) => placeId === place.id);
  return {
    ...place,
    regionName: catalog.regions.find(({ id }) => id === place.regionId)?.name ?? null,
    score: catalog.spotScores[place.id] ?? null,
    regionRank: spotIndex === -1 ? null : spotIndex + 1,
    videos,
    videoCount: videos.length,
  };
}

function createGeocodeResult(place: Place): GeocodeResult {
  const { name, address, lat, lng, category } = place;
  const reference =
    place.source === 'editor' ? { place, token: null } : { place: null, token: place.id };
  return { name, address, lat, lng, category, ...reference };
}

function createPin({ name, lat, lng }: Partial<Place>): Place {
  if (!name || lat === undefined || lng === undefined) throw new DomainError('invalid');
  const emptyFields = { localName: '', address: '', regionId: null };
  return {
    ...emptyFields,
    id: crypto.randomUUID(),
    name,
    lat,
    lng,
    category: 'other',
    source: 'pin',
  };
}

export function createPlaceHandlers({ catalog, database }: FakeServer): RequestHandler[] {
  return [
    http.get('/popular-spots', ({ request, query, response }) => {
      const category = query.get('category');
      const bbox = query.get('bbox');
      const spots = getSpots(catalog)
        .filter(({ place }) => !category || place.category === category)
        .filter(({ place }) => !bbox || isInsideBbox(place, bbox));
      return response(200).json(getPage(spots, request.url, SPOT_PAGE_SIZE));
    }),
    http.get('/places/{id}', ({ params, response }) => {
      const place = findById([...catalog.places, ...database.travellerPlaces], params.id);
      return response(200).json(getPlaceDetail(catalog, place));
    }),
    http.get('/geocode', ({ query, response }) => {
      const results = [...catalog.places, ...Object.values(geocoderPlaces)]
        .filter(({ name, localName }) => matchesName(name + localName, query.get('q')))
        .slice(0, MAX_GEOCODE_RESULTS)
        .map(createGeocodeResult);
      return response(200).json({ results, attribution: '© OpenStreetMap contributors' });
    }),
    http.post('/places', async ({ request, response }) => {
      const { token, ...pin } = (await request.json()) ?? {};
      const place = token ? findById(Object.values(geocoderPlaces), token) : createPin(pin);
      database.travellerPlaces.push(place);
      return response(201).json(place);
    }),
  ];
}
