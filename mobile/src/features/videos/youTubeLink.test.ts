import { getYouTubeUrl, parseYouTubeLink } from './youTubeLink';

const providerVideoId = 'aB3_dE6-gH9';

it.each([
  `https://www.youtube.com/watch?v=${providerVideoId}`,
  `https://m.youtube.com/watch?app=desktop&v=${providerVideoId}&list=PL1`,
  `youtu.be/${providerVideoId}?si=abc`,
  `https://youtube.com/shorts/${providerVideoId}`,
  `https://www.youtube.com/live/${providerVideoId}`,
  `https://www.youtube-nocookie.com/embed/${providerVideoId}`,
  `제주 여행 https://youtu.be/${providerVideoId} `,
])('reads the video id from %s', (text) => {
  expect(parseYouTubeLink(text)).toEqual({ providerVideoId });
});

it.each([
  ['?t=195', 195],
  ['?si=abc&t=195s', 195],
  ['#t=1h3m15s', 3795],
  ['?start=42', 42],
])('reads the start time from %s', (suffix, startSec) => {
  expect(parseYouTubeLink(`https://youtu.be/${providerVideoId}${suffix}`)?.startSec).toBe(startSec);
});

it.each([
  'Jeju',
  'https://youtu.be/short',
  `https://youtu.be/${providerVideoId}extra`,
  `https://notyoutube.com/watch?v=${providerVideoId}`,
  'https://www.youtube.com/@creator',
])('finds no video in %s', (text) => {
  expect(parseYouTubeLink(text)).toBeNull();
});

it('builds a link that starts at a position', () => {
  expect(getYouTubeUrl({ providerVideoId, startSec: 195 })).toBe(
    'https://www.youtube.com/watch?v=aB3_dE6-gH9&t=195s',
  );
});
