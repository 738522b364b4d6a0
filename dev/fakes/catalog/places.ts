import type { Category, Place, Region } from '@/shared/api/types';

import { regions } from './regions';

type PlaceRow = [name: string, localName: string, category: Category, lat: number, lng: number];

function createPlace(region: Region, row: PlaceRow, address: string): Place {
  const [name, localName, category, lat, lng] = row;
  const id = `place-${name.toLowerCase().replace(/\W+/g, '-')}`;
  return {
    id,
    name,
    localName,
    category,
    lat,
    lng,
    address,
    regionId: region.id,
    source: 'editor',
  };
}

export const places = {
  dongmunMarket: createPlace(
    regions.jeju,
    ['Dongmun Market', '동문재래시장', 'food', 33.512, 126.5283],
    '20 Gwandeok-ro 14-gil, Jeju City, Jeju',
  ),
  hamdeokBeach: createPlace(
    regions.jeju,
    ['Hamdeok Beach', '함덕해수욕장', 'nature', 33.5432, 126.6697],
    '525 Johamhaean-ro, Jocheon-eup, Jeju City, Jeju',
  ),
  woljeongCafes: createPlace(
    regions.jeju,
    ['Woljeong-ri café street', '월정리 카페거리', 'cafe', 33.5556, 126.796],
    'Woljeong-ri, Gujwa-eup, Jeju City, Jeju',
  ),
  seongsanPeak: createPlace(
    regions.jeju,
    ['Seongsan Ilchulbong', '성산일출봉', 'sight', 33.4581, 126.9425],
    'Seongsan-eup, Seogwipo, Jeju',
  ),
  olleMarket: createPlace(
    regions.jeju,
    ['Olle Market', '서귀포매일올레시장', 'shop', 33.2502, 126.5632],
    '18 Jungang-ro 62beon-gil, Seogwipo, Jeju',
  ),
  teaMuseum: createPlace(
    regions.jeju,
    ['Osulloc Tea Museum', '오설록 티뮤지엄', 'cafe', 33.3059, 126.2895],
    '15 Sinhwayeoksa-ro, Andeok-myeon, Seogwipo, Jeju',
  ),
  noodleStreet: createPlace(
    regions.jeju,
    ['Noodle Street', '국수문화거리', 'food', 33.505, 126.5325],
    'Samseong-ro, Jeju City, Jeju',
  ),
  blackPorkStreet: createPlace(
    regions.jeju,
    ['Black Pork Street', '흑돼지거리', 'food', 33.5158, 126.5265],
    'Geonip-dong, Jeju City, Jeju',
  ),
  hallasan: createPlace(
    regions.jeju,
    ['Hallasan Baengnokdam', '한라산 백록담', 'nature', 33.3617, 126.5332],
    'Topyeong-dong, Seogwipo, Jeju',
  ),
  bijarimForest: createPlace(
    regions.jeju,
    ['Bijarim Forest', '비자림', 'nature', 33.4913, 126.8114],
    '55 Bijasup-gil, Gujwa-eup, Jeju City, Jeju',
  ),
  gamcheonVillage: createPlace(
    regions.busan,
    ['Gamcheon Culture Village', '감천문화마을', 'sight', 35.0975, 129.0106],
    '203 Gamnae 2-ro, Saha-gu, Busan',
  ),
  jagalchiMarket: createPlace(
    regions.busan,
    ['Jagalchi Market', '자갈치시장', 'food', 35.0966, 129.0306],
    '52 Jagalchihaean-ro, Jung-gu, Busan',
  ),
  haeundaeBeach: createPlace(
    regions.busan,
    ['Haeundae Beach', '해운대해수욕장', 'nature', 35.1587, 129.1604],
    '264 Haeundaehaebyeon-ro, Haeundae-gu, Busan',
  ),
  gwangalliBeach: createPlace(
    regions.busan,
    ['Gwangalli Beach', '광안리해수욕장', 'nature', 35.1532, 129.1187],
    '219 Gwanganhaebyeon-ro, Suyeong-gu, Busan',
  ),
  gyeongbokgung: createPlace(
    regions.seoul,
    ['Gyeongbokgung Palace', '경복궁', 'sight', 37.5796, 126.977],
    '161 Sajik-ro, Jongno-gu, Seoul',
  ),
  bukchonVillage: createPlace(
    regions.seoul,
    ['Bukchon Hanok Village', '북촌한옥마을', 'sight', 37.5826, 126.9836],
    'Gahoe-dong, Jongno-gu, Seoul',
  ),
  gwangjangMarket: createPlace(
    regions.seoul,
    ['Gwangjang Market', '광장시장', 'food', 37.5701, 126.9996],
    '88 Changgyeonggung-ro, Jongno-gu, Seoul',
  ),
};

/** The scores of the popular spots, by place id. */
export const spotScores: Record<string, number> = {
  [places.dongmunMarket.id]: 90,
  [places.hamdeokBeach.id]: 88,
  [places.woljeongCafes.id]: 72,
  [places.seongsanPeak.id]: 98,
  [places.olleMarket.id]: 78,
  [places.teaMuseum.id]: 82,
  [places.blackPorkStreet.id]: 66,
  [places.hallasan.id]: 93,
  [places.bijarimForest.id]: 64,
  [places.gamcheonVillage.id]: 96,
  [places.jagalchiMarket.id]: 92,
  [places.haeundaeBeach.id]: 91,
  [places.gwangalliBeach.id]: 89,
  [places.gyeongbokgung.id]: 99,
  [places.bukchonVillage.id]: 94,
  [places.gwangjangMarket.id]: 92,
};

/** Places that only the geocoder knows. */
export const geocoderPlaces = {
  jejuAirport: {
    ...createPlace(
      regions.jeju,
      ['Jeju International Airport', '', 'other', 33.5071, 126.4931],
      '2 Gonghang-ro, Jeju City, Jeju',
    ),
    source: 'geocoder',
  },
  busanStation: {
    ...createPlace(
      regions.busan,
      ['Busan Station', '', 'other', 35.1151, 129.0415],
      '206 Jungang-daero, Dong-gu, Busan',
    ),
    source: 'geocoder',
  },
} satisfies Record<string, Place>;
