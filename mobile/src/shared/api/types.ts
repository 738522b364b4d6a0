import type { components } from './schema';

type Schemas = components['schemas'];

export type Article = Schemas['Article'];
export type ArticleCard = Schemas['ArticleCard'];
export type ArticleKind = Schemas['ArticleKind'];
export type Attraction = Schemas['Attraction'];
export type Bookmark = Schemas['Bookmark'];
export type BookmarkTargetType = Schemas['BookmarkTargetType'];
export type Category = Schemas['Category'];
export type GeocodeResponse = Schemas['GeocodeResponse'];
export type GeocodeResult = Schemas['GeocodeResult'];
export type InvitePreview = Schemas['InvitePreview'];
export type Member = Schemas['Member'];
export type Mood = Schemas['Mood'];
export type Place = Schemas['Place'];
export type PlaceAppearance = Schemas['PlaceAppearance'];
export type PlaceDetail = Schemas['PlaceDetail'];
export type PlaceSummary = Schemas['PlaceSummary'];
export type Plan = Schemas['Plan'];
export type PlanItem = Schemas['PlanItem'];
export type PlanSummary = Schemas['PlanSummary'];
export type PlanVideo = Schemas['PlanVideo'];
export type PopularSpot = Schemas['PopularSpot'];
export type Region = Schemas['Region'];
export type RegionBriefing = Schemas['RegionBriefing'];
export type Session = Schemas['Session'];
export type SlotResult = Schemas['SlotResult'];
export type Suggestions = Schemas['Suggestions'];
export type TripLength = Schemas['TripLength'];
export type User = Schemas['User'];
export type Video = Schemas['Video'];
export type VideoDetail = Schemas['VideoDetail'];
export type VideoPlace = Schemas['VideoPlace'];
export type ErrorBody = Schemas['Error'];

/** A place to add to a plan, with all that its row shows before the server has answered. */
export type NewPlanItem = Pick<PlanItem, 'place' | 'sourceVideoId' | 'sourceStartSec'> & {
  sourceVideo?: PlanVideo;
};
