import { readBarcode, readLabel, withoutScannerPrefix } from '@mbi/domain';

/** A run of keys, as the platform has collected it so far. */
export interface Burst {
  /** Whether the keys went into a field that a person may be typing in. */
  inField: boolean;
  /** Whether that field is for words. */
  takesWords: boolean;
  /** What the keys may mean, the likeliest first. */
  readings(): string[];
  /** Called once. After a scan, the field is to be put back as it was. */
  finish(wasScan: boolean): void;
}

/** Nobody keeps up this pace between keys. A slow scanner is known by sending a valid code. */
const SCANNER_GAP_MS = 35;
const SLOW_SCANNER_GAP_MS = 80;
/** A person can roll a few keys that fast, though not on into Enter. */
const MIN_KEYS = { ended: 4, unended: 8 };
/** How long to wait for more keys. Bluetooth can hold back the rest of a code. */
const SILENCE_MS = { afterCode: 150, otherwise: 400 };
const SECOND_ENDING_MS = 300;

const isCode = (text: string): boolean => readBarcode(text).valid || readLabel(text) !== null;

function medianGapMs(timesMs: number[]): number {
  const gaps = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
  return gaps.sort((a, b) => a - b)[Math.floor(gaps.length / 2)] ?? 0;
}

function textOf(burst: Burst): string {
  const readings = burst.readings().map(withoutScannerPrefix);
  return readings.find(isCode) ?? readings.find(text => /^\d+$/.test(text)) ?? readings[0] ?? '';
}

/** Tells a scanner's keys from a person's by their pace. Times are the keys' own. */
export class ScanDetector {
  private burst: Burst | null = null;
  private timesMs: number[] = [];
  private lastScanMs = -Infinity;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly onScan: (text: string) => void) {}

  get isInBurst(): boolean {
    return this.burst !== null;
  }

  /** Returns the burst that the key belongs to. `start` makes a new one when it begins one. */
  key<Own extends Burst>(atMs: number, start: () => Own): Own {
    this.finishIfSilent(atMs - this.lastKeyMs);
    if (!this.burst) this.timesMs = [];
    this.timesMs.push(atMs);
    this.waitForSilence(SILENCE_MS.afterCode);
    return (this.burst ??= start()) as Own;
  }

  /** Enter or Tab. Returns whether it was the scanner's, and so must do nothing else. */
  ending(atMs: number): boolean {
    this.finishIfSilent(atMs - this.lastKeyMs);
    if (!this.burst) return atMs - this.lastScanMs < SECOND_ENDING_MS;
    const isPrompt = atMs - this.lastKeyMs <= SLOW_SCANNER_GAP_MS;
    return this.finish(!this.burst.inField || this.isScan(isPrompt));
  }

  /** The next key begins anew. */
  interrupt(): void {
    if (this.burst) this.finish(this.isScan(false));
  }

  private get lastKeyMs(): number {
    return this.timesMs.at(-1) ?? -Infinity;
  }

  private isScan(isEnded: boolean): boolean {
    const gapMs = medianGapMs(this.timesMs);
    const text = textOf(this.burst!);
    if (isCode(text)) return gapMs <= SLOW_SCANNER_GAP_MS;
    // Dictation and text expanders type words as fast as a scanner does.
    if (!isEnded && this.burst!.takesWords && /\p{L}/u.test(text)) return false;
    return (
      gapMs <= SCANNER_GAP_MS && this.timesMs.length >= MIN_KEYS[isEnded ? 'ended' : 'unended']
    );
  }

  private waitForSilence(silentMs: number, alreadyMs = 0): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.finishIfSilent(silentMs);
      if (this.burst) this.waitForSilence(SILENCE_MS.otherwise, silentMs);
    }, silentMs - alreadyMs);
  }

  private finishIfSilent(silentMs: number): void {
    if (!this.burst || silentMs < SILENCE_MS.afterCode) return;
    const isWhole = isCode(textOf(this.burst)) && this.isScan(false);
    if (isWhole || silentMs >= SILENCE_MS.otherwise) this.interrupt();
  }

  private finish(wasScan: boolean): boolean {
    const burst = this.burst!;
    const text = textOf(burst);
    this.burst = null;
    clearTimeout(this.timer);
    burst.finish(wasScan);
    if (wasScan) this.lastScanMs = this.lastKeyMs;
    if (wasScan && text) this.onScan(text);
    return wasScan;
  }
}
