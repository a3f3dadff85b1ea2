import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { drawCodes, type PlacedCode } from '../../mobile/src/platform/camera/testing/drawCodes';

const [WIDTH, HEIGHT] = [640, 720];
const HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

/** A film of one frame. Chromium reads it anew for each frame, so rewriting it changes the view. */
export class FakeCamera {
  private readonly folder = mkdtempSync(path.join(tmpdir(), 'mbi-camera-'));
  private readonly file = path.join(this.folder, 'view.y4m');

  readonly chromiumArgs = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${this.file}`,
  ];

  constructor() {
    writeFileSync(this.file, '');
    this.show();
  }

  /** Holds codes in front of the camera, or with none takes them away. */
  show(...codes: (string | PlacedCode)[]): void {
    const placed = codes.map(code => (typeof code === 'string' ? { text: code } : code));
    const film = Buffer.concat([Buffer.from(HEADER), drawCodes(placed, WIDTH, HEIGHT), NO_COLOUR]);
    writeFileSync(this.file, film, { flag: 'r+' });
  }

  remove(): void {
    rmSync(this.folder, { recursive: true });
  }
}
