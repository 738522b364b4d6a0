import { APP_ID } from '../appId';

/** YouTube identifies an app by this referrer, and answers error 153 without one. */
export const PLAYER_ORIGIN = `https://${APP_ID}`;

const TIME_POLL_INTERVAL_MS = 500;

/**
 * Returns a page that embeds a video with the YouTube IFrame API. It posts the messages of
 * playerMessages.ts, and defines the commands `seekTo(seconds)` and `pauseVideo()`.
 */
export function createPlayerPage(providerVideoId: string): string {
  // Percent-encoding leaves a valid id unchanged, and stops any other from ending the string.
  const videoId = encodeURIComponent(providerVideoId);
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>
  html, body, #player { display: block; width: 100%; height: 100%; margin: 0; background: black; }
</style>
<div id="player"></div>
<script>
  let player;
  let reportedSeconds = 0;

  function sendMessage(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  }

  function reportTime() {
    const state = player.getPlayerState();
    // While the video is cued or buffering, its time can still be the one from before a seek.
    if (state !== YT.PlayerState.PLAYING && state !== YT.PlayerState.PAUSED) return;
    const seconds = Math.floor(player.getCurrentTime());
    if (seconds !== reportedSeconds) sendMessage({ type: 'time', seconds });
    reportedSeconds = seconds;
  }

  function seekTo(seconds) {
    player.seekTo(seconds, true);
    player.playVideo();
  }

  function pauseVideo() {
    player.pauseVideo();
  }

  function onYouTubeIframeAPIReady() {
    player = new YT.Player('player', {
      videoId: "${videoId}",
      playerVars: { playsinline: 1, rel: 0, origin: '${PLAYER_ORIGIN}' },
      events: {
        onReady: () => {
          sendMessage({ type: 'ready' });
          setInterval(reportTime, ${TIME_POLL_INTERVAL_MS});
        },
        onError: (event) => sendMessage({ type: 'error', code: event.data }),
      },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="sendMessage({ type: 'unreachable' })"></script>`;
}
