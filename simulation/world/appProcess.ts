import type { World } from './world';

/** One run of the app's process. Once it is over, nothing that the app is waiting for returns. */
export class AppProcess {
  isOver = false;
  readonly ended: Promise<void>;
  /** The process dies at the port call that brings this to zero. */
  callsLeft = Infinity;

  private announceEnd = (): void => {};

  constructor(private readonly world: World) {
    this.ended = new Promise(resolve => (this.announceEnd = resolve));
  }

  end(): void {
    this.isOver = true;
    this.announceEnd();
  }

  /** Whether the app lives to see the result of one more call to its platform. */
  survivesCall(): boolean {
    if (!this.isOver && --this.callsLeft <= 0) {
      this.world.note('killed');
      this.end();
    }
    return !this.isOver;
  }

  /** A call that takes effect after `delayMs`. Death may come just before the effect or just after. */
  call<T>(delayMs: number, effect: () => T): Promise<T> {
    return new Promise((resolve, reject) => {
      this.world.scheduler.after(delayMs, () => {
        if (!this.survivesCall()) return;
        try {
          const result = effect();
          if (this.survivesCall()) resolve(result);
        } catch (error) {
          reject(error);
        }
      });
    });
  }
}
