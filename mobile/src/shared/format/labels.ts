import type { Category, Mood, TripLength } from '@/shared/api/types';
import type { IconName } from '@/shared/ui/Icon';

export const categoryLabels: Record<Category, string> = {
  food: 'Food',
  cafe: 'Cafe',
  sight: 'Sight',
  nature: 'Nature',
  shop: 'Shop',
  stay: 'Stay',
  other: 'Other',
};

export const categoryIcons: Record<Category, IconName> = {
  food: 'restaurant',
  cafe: 'cafe',
  sight: 'camera',
  nature: 'leaf',
  shop: 'bag-handle',
  stay: 'bed',
  other: 'location',
};

export const moodLabels: Record<Mood, string> = {
  healing: 'Healing',
  food: 'Food',
  activity: 'Activity',
  city: 'City',
  nature: 'Nature',
  romantic: 'Romantic',
};

export const moodIcons: Record<Mood, IconName> = {
  healing: 'flower-outline',
  food: 'restaurant-outline',
  activity: 'bicycle-outline',
  city: 'business-outline',
  nature: 'leaf-outline',
  romantic: 'heart-outline',
};

export const tripLengthLabels: Record<TripLength, string> = {
  day: 'Day trip',
  n1_2: '1–2 nights',
  n3_4: '3–4 nights',
  n5plus: '5+ nights',
};

export const categories = Object.keys(categoryLabels) as Category[];
export const moods = Object.keys(moodLabels) as Mood[];
export const tripLengths = Object.keys(tripLengthLabels) as TripLength[];
