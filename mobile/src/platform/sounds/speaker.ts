import { Image, Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { ScanSound } from './tones';

let players: Record<ScanSound, Sound> | undefined;

const load = (asset: number): Sound => new Sound(Image.resolveAssetSource(asset).uri);

/** Loading takes a moment, and a sound that is not loaded is not played. */
export function prepareSpeaker(): void {
  if (players) return;
  // Ambient obeys the silent switch and leaves music playing. Only Android must be told the latter.
  Sound.setCategory('Ambient', Platform.OS === 'android');
  players = { good: load(require('./good.wav')), bad: load(require('./bad.wav')) };
}

export function play(sound: ScanSound): void {
  players?.[sound].play();
}
