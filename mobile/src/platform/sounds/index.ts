import { useEffect, useSyncExternalStore } from 'react';

import { openStorage } from '../storage';
import { play, prepareSpeaker } from './speaker';
import type { ScanSound } from './tones';

const MUTED = 'scanSoundsMuted';

const preferences = openStorage('preferences');
const watchers = new Set<() => void>();
let isMuted = false;

function show(muted: boolean): void {
  isMuted = muted;
  watchers.forEach(notify => notify());
}

function watch(notify: () => void): () => void {
  watchers.add(notify);
  preferences.getMany([MUTED]).then(
    stored => show(stored[MUTED] === 'true'),
    () => {},
  );
  return () => watchers.delete(notify);
}

async function setMuted(muted: boolean): Promise<void> {
  await preferences.setMany({ [MUTED]: String(muted) });
  show(muted);
}

/** The choice holds for this device, whoever is signed in. */
export function useScanSoundsMuted(): [isMuted: boolean, setMuted: typeof setMuted] {
  return [useSyncExternalStore(watch, () => isMuted), setMuted];
}

/** Gets the sounds ready, and returns the way to play one. */
export function useScanSounds(): (sound: ScanSound) => void {
  const [muted] = useScanSoundsMuted();
  useEffect(prepareSpeaker, []);
  return sound => (muted ? undefined : play(sound));
}
