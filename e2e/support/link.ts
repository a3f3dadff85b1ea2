import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';

/**
 * - `cut`: open connections break, and so does each new one.
 * - `hanging`: connections open, and nothing passes.
 * - `losing-answers`: requests reach the server, and nothing comes back.
 */
export type LinkState = 'up' | 'cut' | 'hanging' | 'losing-answers';

/** The wire between one device and the server: every request and socket of that device runs on it. */
export class Link {
  private state: LinkState = 'up';
  private readonly sockets = new Set<Socket>();
  private readonly listener = net.createServer(socket => this.accept(socket));

  constructor(private readonly serverPort: () => number) {}

  /** Returns the port that the device should use. */
  async open(): Promise<number> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    return (this.listener.address() as AddressInfo).port;
  }

  set(state: LinkState): void {
    // A stream that has lost bytes cannot carry on.
    if (state === 'cut' || this.state !== 'up') this.sockets.forEach(socket => socket.destroy());
    this.state = state;
  }

  close(): void {
    this.set('cut');
    this.listener.close();
  }

  private accept(device: Socket): void {
    if (this.state === 'cut') {
      device.destroy();
      return;
    }
    const server = net.connect(this.serverPort(), '127.0.0.1');
    this.forward(device, server, () => this.state !== 'hanging');
    this.forward(server, device, () => this.state === 'up');
  }

  private forward(from: Socket, to: Socket, passes: () => boolean): void {
    this.sockets.add(from.setNoDelay());
    from.on('data', bytes => passes() && to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      this.sockets.delete(from);
      to.end();
    });
  }
}
