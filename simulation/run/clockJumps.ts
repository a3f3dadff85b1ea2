import type { AppProcess } from '../world/appProcess';
import type { Phone } from '../world/phone';
import type { Run } from './run';

const FACTORY_DATE_MS = Date.UTC(2016, 0, 1);
const SMALLEST_JUMP_MS = 10_000;
/** A device takes an error below this for drift. */
const DRIFT_MS = 60_000;

/** How things stood at a phone's first jump since it last heard the server's time. */
interface FirstJump {
  atMs: number;
  errorBeforeMs: number;
  sleptMs: number;
  app: AppProcess;
}

/** Sets phones' clocks wrong, and right again. */
export class ClockJumps {
  private readonly firstJumps = new Map<Phone, FirstJump>();

  constructor(private readonly run: Run) {}

  /** By anything from seconds to days, either way, or back to the true time. */
  jump(phone: Phone): void {
    const { random } = this.run.world;
    const isPutRight = phone.clockErrorMs !== 0 && random.chance(0.4);
    const sizeMs = Math.round(SMALLEST_JUMP_MS * 10 ** (random.between(0, 430) / 100));
    this.set(phone, isPutRight ? 0 : phone.clockErrorMs + (random.chance(0.5) ? sizeMs : -sizeMs));
  }

  /** As after a flat battery. */
  reset(phone: Phone): void {
    this.set(phone, FACTORY_DATE_MS - this.run.world.scheduler.now());
  }

  private set(phone: Phone, errorMs: number): void {
    const { world, shelf } = this.run;
    const { scheduler } = world;
    const sleptMs = scheduler.now() - scheduler.uptimeMs();
    const earlier = this.firstJumps.get(phone);
    const first =
      earlier && earlier.atMs >= phone.link.lastTimeHeardMs
        ? earlier
        : { atMs: scheduler.now(), errorBeforeMs: phone.clockErrorMs, sleptMs, app: phone.app };
    this.firstJumps.set(phone, first);
    phone.clockErrorMs = errorMs;
    world.note('clock set', `${phone.name} to ${errorMs} ms`);

    // A jump back can hide in a sleep or a restart, and a jump forward always looks like a sleep.
    const wasUnwatched = first.app.isOver || first.sleptMs !== sleptMs;
    if (!wasUnwatched || Math.abs(errorMs - first.errorBeforeMs) >= DRIFT_MS) return;
    for (const event of shelf.events) {
      if (event.phone === phone && event.atMs >= first.atMs) event.isClockErrorHidden = true;
    }
  }
}
