import type { SceneName } from '@/shared/theme/scenes';

export const FAKE_API_URL = 'https://seenthere.test';
export const IMAGE_URL_PREFIX = `${FAKE_API_URL}/media/`;

export function getImageUrl(scene: SceneName): string {
  return IMAGE_URL_PREFIX + scene;
}
