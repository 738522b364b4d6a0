import { scenes, type SceneName } from '@/shared/theme/scenes';
import { palettes } from '@/shared/theme/tokens';
import { Asset } from 'expo-asset';

import { articles } from '../fakes/catalog/articles';
import { createCatalog, type Catalog } from '../fakes/catalog/catalog';
import { IMAGE_URL_PREFIX } from '../fakes/catalog/urls';

const { light, dark } = palettes;

const ARTICLE_PAGE = `<!doctype html>
<html lang="en">
<title>${articles.jejuByBus.title}</title>
<style>
  :root { color-scheme: light dark; background: light-dark(${light.background}, ${dark.background}); }
  body { margin: 20px; font: 18px/1.6 Georgia, serif; color: light-dark(${light.foreground}, ${dark.foreground}); }
  h1, h2 { font-weight: 400; line-height: 1.15; }
  em { color: light-dark(${light.brand}, ${dark.brand}); }
</style>
<h1>${articles.jejuByBus.title}</h1>
<p><em>${articles.jejuByBus.summary}</em></p>
<h2>Follow the coast</h2>
<p>The bus from Jeju City to Seogwipo passes Hamdeok Beach, the cafés of Woljeong-ri and Seongsan
Ilchulbong. Get off wherever the water looks best.</p>
<h2>Sleep in the east</h2>
<p>A night in Seongsan puts the crater within walking distance at sunrise, and leaves the next
evening for Olle Market.</p>
</html>`;

function resolveUrl(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (key === 'bodyUrl') return `data:text/html;charset=utf-8,${encodeURIComponent(ARTICLE_PAGE)}`;
  if (!value.startsWith(IMAGE_URL_PREFIX)) return value;
  return Asset.fromModule(scenes[value.slice(IMAGE_URL_PREFIX.length) as SceneName]).uri;
}

/** Returns the fake catalog with URLs that a browser can load: the app's bundled illustrations. */
export function createIllustratedCatalog(): Catalog {
  return JSON.parse(JSON.stringify(createCatalog()), resolveUrl) as Catalog;
}
