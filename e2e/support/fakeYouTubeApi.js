// The part of the YouTube IFrame API that the player page uses, written from its documentation.

const PlayerState = { UNSTARTED: -1, ENDED: 0, PLAYING: 1, PAUSED: 2, BUFFERING: 3, CUED: 5 };

class Player {
  state = PlayerState.CUED;
  seconds = 0;

  constructor(elementId, options) {
    if (!window.document.getElementById(elementId))
      throw new Error(`No element has the id "${elementId}".`);
    this.options = options;
    window.fakePlayer = this;
  }

  /** As in the real API, the playback methods do not exist before `onReady`. */
  emitReady() {
    Object.assign(this, {
      getCurrentTime: () => this.seconds,
      getPlayerState: () => this.state,
      playVideo: () => (this.state = PlayerState.PLAYING),
      pauseVideo: () => (this.state = PlayerState.PAUSED),
      seekTo: (seconds, allowSeekAhead) => {
        if (allowSeekAhead) this.seconds = seconds;
        if (this.state !== PlayerState.PAUSED) this.state = PlayerState.PLAYING;
      },
    });
    this.options.events.onReady({ target: this });
  }

  emitError(code) {
    this.options.events.onError({ target: this, data: code });
  }
}

window.YT = { Player, PlayerState };
window.onYouTubeIframeAPIReady();
