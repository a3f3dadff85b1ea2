import { type Barcode, hasRightCheckDigit, readLabel, readScannedBarcode } from '@mbi/domain';

import { isCaseCode, type Sighting } from './sighting';

const AGREEING_FRAMES = 2;
/** Glare or a shaky hand hides a code for a few frames. It has left only after both of these. */
const GONE_AFTER = { frames: 3, ms: 700 };
/** A camera that starts again needs time to expose and focus before a missing code means anything. */
const WARM_UP_MS = 1500;
/** Codes seen within this long are in view together. An iPhone reports one barcode a frame. */
const TOGETHER_MS = 300;

export interface Read {
  /** A label's link, or a barcode's digits as they are printed. */
  text: string;
  /** For a case: the units' codes beside it that came into view first, and were read already. */
  readBeside: Barcode[];
}

interface Code {
  key: string;
  text: string;
  barcode?: Barcode;
}

interface Track {
  code: Code;
  isCase: boolean;
  offCentre: number;
  seenAtMs: number;
  missing: { sinceMs: number; frames: number } | null;
  reported: boolean;
  /** The code that was nearer the centre when both were last in view. */
  outrankedBy?: Track;
  /** The case's code that this unit's was seen beside. */
  carton?: Track;
}

function identify(text: string): Code | null {
  const label = readLabel(text);
  if (label) return { key: label.id, text };
  const barcode = readScannedBarcode(text);
  if (barcode) return { key: barcode.key, text: barcode.digits, barcode };
  // A shop's own EAN-8 can start with 0. It is no barcode here, but may be a SKU, or is refused aloud.
  return /^\d{8}$/.test(text) && hasRightCheckDigit(text) ? { key: text, text } : null;
}

/** Turns what a camera sees, frame by frame, into one read for each time a code is shown to it. */
export class ReadConfirmer {
  private readonly tracks = new Map<string, Track>();
  private leader: { track: Track; frames: number } | null = null;
  private warmAtMs: number | null = 0;

  /** Whether a code that was read has yet to leave the view. */
  get isHolding(): boolean {
    return this.all.some(track => track.reported || track.carton?.reported);
  }

  /** What this frame confirms, if anything. */
  see(sightings: readonly Sighting[], nowMs: number): Read | null {
    this.warmAtMs ??= nowMs + WARM_UP_MS;
    const seen = this.follow(sightings, nowMs);
    if (seen.size > 0) this.warmAtMs = 0;
    if (nowMs >= this.warmAtMs) this.age(seen, nowMs);
    this.findCartons(nowMs);

    const track = this.nearest(
      [...seen].filter(one => !this.isOnCarton(one)),
      nowMs,
    );
    if (!track) return null;
    const frames = this.leader?.track === track ? this.leader.frames + 1 : 1;
    this.leader = { track, frames };
    if (frames < AGREEING_FRAMES || track.reported) return null;
    track.reported = true;
    return this.readOf(track);
  }

  /** The camera has stopped. A code that is still in view when it starts again is not read anew. */
  pause(): void {
    this.leader = null;
    this.warmAtMs = null;
    for (const [key, track] of this.tracks) {
      if (track.reported || track.carton?.reported) track.missing = null;
      else this.tracks.delete(key);
    }
  }

  forget(): void {
    this.tracks.clear();
  }

  private get all(): Track[] {
    return [...this.tracks.values()];
  }

  private follow(sightings: readonly Sighting[], nowMs: number): Set<Track> {
    const seen = new Set<Track>();
    for (const { text, offCentre } of sightings) {
      const code = identify(text);
      if (!code) continue;
      const fresh = {
        code,
        isCase: false,
        offCentre,
        seenAtMs: nowMs,
        missing: null,
        reported: false,
      };
      const track: Track = this.tracks.get(code.key) ?? fresh;
      track.offCentre = seen.has(track) ? Math.min(track.offCentre, offCentre) : offCentre;
      track.isCase ||= isCaseCode(text);
      track.seenAtMs = nowMs;
      track.missing = null;
      this.tracks.set(code.key, track);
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

  private findCartons(nowMs: number): void {
    const together = this.all.filter(track => nowMs - track.seenAtMs < TOGETHER_MS);
    const carton = together.find(track => track.isCase);
    for (const track of together) {
      if (!track.isCase && track.code.barcode && !this.isOnCarton(track)) track.carton = carton;
    }
  }

  /** A carton counts once, as the case, even if its unit's code stays in view for longer. */
  private isOnCarton({ carton, isCase }: Track): boolean {
    return !isCase && carton !== undefined && (carton.reported || this.all.includes(carton));
  }

  private nearest(tracks: Track[], nowMs: number): Track | undefined {
    const [nearest, ...others] = tracks.sort((a, b) => a.offCentre - b.offCentre);
    for (const other of others) other.outrankedBy = nearest;
    const missing = nearest?.outrankedBy?.missing;
    // A missing code outranks its neighbours a little longer, so that none slips in.
    return missing && nowMs - missing.sinceMs < TOGETHER_MS ? undefined : nearest;
  }

  private readOf(track: Track): Read {
    const readBeside = this.all
      .filter(unit => unit.carton === track && unit.reported && !unit.isCase)
      .flatMap(unit => unit.code.barcode ?? []);
    return { text: track.code.text, readBeside };
  }
}
