/** One high blip, and two low ones: told apart in a noisy aisle, without looking. */
export const TONES = {
  good: { hertz: 2000, beeps: 1, beepMs: 70 },
  bad: { hertz: 440, beeps: 2, beepMs: 130 },
};

export type ScanSound = keyof typeof TONES;

export const SAMPLE_RATE = 22_050;

const PAUSE_MS = 50;
/** A tone that starts or stops at once clicks. */
const FADE_MS = 5;

/** From −1 to 1. */
export function samplesOf(sound: ScanSound): Float32Array<ArrayBuffer> {
  const { hertz, beeps, beepMs } = TONES[sound];
  const length = Math.round((beeps * (beepMs + PAUSE_MS) * SAMPLE_RATE) / 1000);
  return Float32Array.from({ length }, (_, index) => {
    const ms = ((1000 * index) / SAMPLE_RATE) % (beepMs + PAUSE_MS);
    const loudness = Math.max(0, Math.min(1, ms / FADE_MS, (beepMs - ms) / FADE_MS));
    const angle = (2 * Math.PI * hertz * index) / SAMPLE_RATE;
    // A phone's speaker gives little of a low tone but its overtone.
    return loudness * (0.5 * Math.sin(angle) + 0.2 * Math.sin(3 * angle));
  });
}
