import {
  type Cancel,
  type ChangeListener,
  type CompanyView,
  createDevice,
  type Device,
  type DeviceState,
  type KeyValueStorage,
  type Ports,
} from '@mbi/sync';

import { AppProcess } from './appProcess';
import { Disk } from './disk';
import { Link, SERVER_URL } from './link';
import type { World } from './world';

/** What an app saw when it looked at the phone's two clocks. */
export interface ClockReading {
  app: AppProcess;
  atMs: number;
  errorMs: number;
  uptimeMs: number;
}

/** The real sync package on a simulated platform. */
export class Phone {
  readonly disk: Disk;
  readonly link: Link;
  app: AppProcess;
  device: Device;
  clockErrorMs = 0;
  readonly clockReadings: ClockReading[] = [];
  mayKeepStorage = true;
  /** The app that the next launch starts. Another release's can be put here. */
  createDevice = createDevice;
  onState: (state: DeviceState) => void = () => {};
  wrapStorage: (storage: KeyValueStorage) => KeyValueStorage = storage => storage;

  private socket: { listener: ChangeListener; companyIds: Set<string> } | undefined;
  private watchers: { connection?(isOnline: boolean): void; foreground?(): void } = {};

  constructor(
    readonly name: string,
    private readonly world: World,
  ) {
    this.disk = new Disk(world);
    this.link = new Link(world);
    this.app = new AppProcess(world);
    this.device = this.newDevice();
  }

  get state(): DeviceState {
    return this.device.store.getState();
  }

  get view(): CompanyView {
    if (!this.state.view) throw new Error(`${this.name} has no company open`);
    return this.state.view;
  }

  /** Kills the app, if it is running, and starts it again from its disk. */
  launch(): Promise<void> {
    this.app.end();
    this.app = new AppProcess(this.world);
    this.socket = undefined;
    this.watchers = {};
    this.device = this.newDevice();
    return this.device.start();
  }

  async signIn(email: string): Promise<void> {
    const { device } = this;
    const challenge = await device.signIn(email);
    if (challenge) await device.verifyCode(challenge, this.world.host.codes.get(email) ?? '');
  }

  /** With `isNoticed` false, the platform goes on saying what it said. */
  setOnline(isOnline: boolean, isNoticed = true): void {
    this.link.isUp = isOnline;
    if (!isOnline) this.dropSocket();
    if (isNoticed && !this.app.isOver) this.watchers.connection?.(isOnline);
  }

  comeToForeground(): void {
    if (!this.app.isOver) this.watchers.foreground?.();
  }

  dropSocket(): void {
    const { socket } = this;
    if (!socket?.companyIds.size || this.app.isOver) return;
    socket.companyIds.clear();
    socket.listener.onConnectionChange(false);
  }

  hear(companyId: string): void {
    if (!this.socket?.companyIds.has(companyId) || this.app.isOver) return;
    this.socket.listener.onChange({ companyId, entityType: 'company', entityId: companyId });
  }

  private newDevice(): Device {
    const device = this.createDevice(this.ports(this.app));
    device.store.subscribe(() => this.onState(device.store.getState()));
    return device;
  }

  private ports(app: AppProcess): Ports {
    const { random, scheduler } = this.world;
    const after = (delayMs: number, task: () => void): Cancel =>
      scheduler.after(delayMs, () => void (app.isOver || task()));
    const watch = (watchers: Phone['watchers']): Cancel => {
      const watching = Object.assign(this.watchers, watchers);
      return () => Object.keys(watchers).forEach(name => Reflect.deleteProperty(watching, name));
    };
    return {
      openStorage: name => this.wrapStorage(this.disk.open(name, app)),
      secrets: this.disk.secrets(app),
      newId: () => random.id(),
      defaultServerUrl: SERVER_URL,
      watchConnection: (_url, connection) => watch({ connection }),
      watchForeground: foreground => watch({ foreground }),
      keepStorage: async () => this.mayKeepStorage,
      clock: {
        now: () => {
          const [atMs, errorMs] = [scheduler.now(), this.clockErrorMs];
          if (!app.isOver)
            this.clockReadings.push({ app, atMs, errorMs, uptimeMs: scheduler.uptimeMs() });
          return atMs + errorMs;
        },
        uptimeMs: scheduler.uptimeMs,
        after,
      },
      httpAdapter: this.link.adapter(app),
      openChangeSocket: (_url, listener) => {
        const companyIds = new Set<string>();
        this.socket = { listener, companyIds };
        return {
          follow: companyId => {
            if (companyIds.has(companyId) || !this.link.isUp) return;
            companyIds.add(companyId);
            after(50, () => companyIds.has(companyId) && listener.onConnectionChange(true));
          },
          close: () => companyIds.clear(),
        };
      },
    };
  }
}
