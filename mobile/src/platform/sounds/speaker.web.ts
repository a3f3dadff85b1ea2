import { SAMPLE_RATE, samplesOf, type ScanSound } from './tones';

let audio: AudioContext | undefined;

/** Safari lets sound start only inside a tap, and a camera's read is none. */
export function prepareSpeaker(): void {
  const wake = (): void => void (audio ??= new AudioContext()).resume();
  addEventListener('click', wake, { once: true, capture: true });
}

export function play(sound: ScanSound): void {
  // A browser stays silent until the first tap or key, and would then play all that it had held.
  if (!navigator.userActivation.hasBeenActive) return;
  audio ??= new AudioContext();
  void audio.resume();
  const samples = samplesOf(sound);
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(audio, { buffer });
  source.connect(audio.destination);
  source.start();
}
