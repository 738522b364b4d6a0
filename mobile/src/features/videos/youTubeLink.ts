export interface YouTubeLink {
  providerVideoId: string;
  startSec?: number;
}

const LINK_PATTERN =
  /(?:^|\s)(?:https?:\/\/)?(?:(?:www|m|music)\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:(?:shorts|embed|live)\/|watch\/?\?(?:\S*?&)?v=))([\w-]{11})(?![\w-])\S*/i;
const START_PATTERN = /[?&#](?:t|start)=(?=\d)(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?/;

/** Returns the first YouTube video link in `text`, which may also hold a shared title. */
export function parseYouTubeLink(text: string): YouTubeLink | null {
  const [link, providerVideoId] = LINK_PATTERN.exec(text) ?? [];
  if (!link || !providerVideoId) return null;

  const start = START_PATTERN.exec(link);
  if (!start) return { providerVideoId };
  const [, hours = 0, minutes = 0, seconds = 0] = start;
  return {
    providerVideoId,
    startSec: Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds),
  };
}

export function getYouTubeUrl({ providerVideoId, startSec }: YouTubeLink): string {
  const url = `https://www.youtube.com/watch?v=${encodeURIComponent(providerVideoId)}`;
  return startSec ? `${url}&t=${startSec}s` : url;
}
