import { type Barcode, readScannedBarcode } from '@mbi/domain';

import { isCaseCode, type Sighting } from './sighting';

const AGREEING_FRAMES = 2;
/** Glare or a shaky hand hides a code for a few frames. It has left only after both of these. */
const GONE_AFTER = { frames: 3, ms: 700 };
/** A camera that starts again needs time to expose and focus before a missing code means anything. */
const WARM_UP_MS = 1500;
/** A missing code still outranks its neighbours for this long, so that none slips in. */
const OUTRANKS_FOR_MS = 300;

interface Track {
  barcode: Barcode;
  isCase: boolean;
  offCentre: number;
  missing: { sinceMs: number; frames: number } | null;
  reported: boolean;
  /** The code that ranked first when both were last in view. */
  outrankedBy?: Track;
}

/** Turns what a camera sees, frame by frame, into one read for each time a code is shown to it. */
export class ReadConfirmer {
  private readonly tracks = new Map<string, Track>();
  private leader: { track: Track; frames: number } | null = null;
  private warmAtMs: number | null = 0;

  /** Whether a code that was read has yet to leave the view. */
  get isHolding(): boolean {
    return [...this.tracks.values()].some(track => track.reported);
  }

  /** The barcode that this frame confirms, if any. */
  see(sightings: readonly Sighting[], nowMs: number): Barcode | null {
    this.warmAtMs ??= nowMs + WARM_UP_MS;
    const seen = this.follow(sightings);
    if (seen.size > 0) this.warmAtMs = 0;
    if (nowMs >= this.warmAtMs) this.age(seen, nowMs);

    const track = this.firstOf(seen, nowMs);
    if (!track) return null;
    const frames = this.leader?.track === track ? this.leader.frames + 1 : 1;
    this.leader = { track, frames };
    if (frames < AGREEING_FRAMES && !track.reported) return null;
    // A carton counts once, as the case, even if its unit's code stays in view for longer.
    if (track.isCase) seen.forEach(beside => (beside.reported ||= !beside.isCase));
    if (track.reported) return null;
    track.reported = true;
    return track.barcode;
  }

  /** The camera has stopped. A code that is still in view when it starts again is not read anew. */
  pause(): void {
    this.leader = null;
    this.warmAtMs = null;
    for (const [key, track] of this.tracks) {
      if (track.reported) track.missing = null;
      else this.tracks.delete(key);
    }
  }

  forget(): void {
    this.tracks.clear();
  }

  private follow(sightings: readonly Sighting[]): Set<Track> {
    const seen = new Set<Track>();
    for (const { text, offCentre } of sightings) {
      const barcode = readScannedBarcode(text);
      if (!barcode) continue;
      const track = this.tracks.get(barcode.key) ?? {
        barcode,
        isCase: false,
        offCentre,
        missing: null,
        reported: false,
      };
      track.offCentre = seen.has(track) ? Math.min(track.offCentre, offCentre) : offCentre;
      track.isCase ||= isCaseCode(text);
      track.missing = null;
      this.tracks.set(barcode.key, track);
      seen.add(track);
    }
    return seen;
  }

  private age(seen: Set<Track>, nowMs: number): void {
    for (const [key, track] of this.tracks) {
      if (seen.has(track)) continue;
      const missing = (track.missing ??= { sinceMs: nowMs, frames: 0 });
      missing.frames++;
      if (missing.frames >= GONE_AFTER.frames && nowMs - missing.sinceMs >= GONE_AFTER.ms) {
        this.tracks.delete(key);
      }
    }
  }

  /** A case's code, or else the one nearest the centre. */
  private firstOf(seen: Set<Track>, nowMs: number): Track | undefined {
    const [first, ...others] = [...seen].sort(
      (a, b) => Number(b.isCase) - Number(a.isCase) || a.offCentre - b.offCentre,
    );
    for (const other of others) other.outrankedBy = first;
    const missing = first?.outrankedBy?.missing;
    return missing && nowMs - missing.sinceMs < OUTRANKS_FOR_MS ? undefined : first;
  }
}
