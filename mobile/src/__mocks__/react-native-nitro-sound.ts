/** Emulates the library's native state, with the quirks of both platforms at once. */
import type { PlayBackType, RecordBackType } from 'react-native-nitro-sound';

import { writeFile } from './@dr.pogodin/react-native-fs';

export const RECORDED_BASE64_CONTENT = 'AQID';

class Sound {
  player: { uri: string; isPlaying: boolean; positionMs: number; speed: number } | null = null;
  recorder: { path: string; settings: object; meteringEnabled: boolean } | null = null;
  subscriptionDurationSeconds = 0.06;
  playbackListener?: (event: PlayBackType) => void;
  endListener?: () => void;
  recordListener?: (event: RecordBackType) => void;

  setSubscriptionDuration(seconds: number) {
    this.subscriptionDurationSeconds = seconds;
  }

  addPlayBackListener(listener: Sound['playbackListener']) {
    this.playbackListener = listener;
  }

  addPlaybackEndListener(listener: Sound['endListener']) {
    this.endListener = listener;
  }

  addRecordBackListener(listener: Sound['recordListener']) {
    this.recordListener = listener;
  }

  removeRecordBackListener() {
    this.recordListener = undefined;
  }

  async startPlayer(uri: string) {
    await Promise.resolve();
    this.player = { uri, isPlaying: true, positionMs: 0, speed: 1 };
    this.playbackListener?.({ currentPosition: 0, duration: 30_000 });
  }

  async stopPlayer() {
    this.player = null;
  }

  async pausePlayer() {
    this.getPlayer().isPlaying = false;
  }

  async resumePlayer() {
    this.getPlayer().isPlaying = true;
  }

  async seekToPlayer(positionMs: number) {
    this.getPlayer().positionMs = positionMs;
  }

  async setPlaybackSpeed(speed: number) {
    Object.assign(this.getPlayer(), { speed, isPlaying: true });
  }

  async startRecorder(path: string, settings: object, meteringEnabled: boolean) {
    await writeFile(path, RECORDED_BASE64_CONTENT);
    this.recorder = { path, settings, meteringEnabled };
  }

  async stopRecorder() {
    const uri = this.recorder ? `file://${this.recorder.path}` : 'recorder already stopped';
    this.recorder = null;
    return uri;
  }

  private getPlayer() {
    if (!this.player) {
      throw new Error('No player instance');
    }
    return this.player;
  }
}

let latestSound: Sound;

export function createSound() {
  latestSound = new Sound();
  return latestSound;
}

export function getLatestSound() {
  return latestSound;
}
