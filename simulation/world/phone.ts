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

import { Disk } from './disk';
import { Life } from './life';
import { Link, SERVER_URL } from './link';
import type { World } from './world';

/** The real sync package on a simulated platform. */
export class Phone {
  readonly disk: Disk;
  readonly link: Link;
  life: Life;
  device: Device;
  clockErrorMs = 0;
  onState: (state: DeviceState) => void = () => {};
  wrapStorage: (storage: KeyValueStorage) => KeyValueStorage = storage => storage;

  private line: { listener: ChangeListener; companyIds: Set<string> } | undefined;
  private watchers: { connection?(isOnline: boolean): void; foreground?(): void } = {};

  constructor(
    readonly name: string,
    private readonly world: World,
  ) {
    this.disk = new Disk(world);
    this.link = new Link(world);
    this.life = new Life(world);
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
    this.life.end();
    this.life = new Life(this.world);
    this.line = undefined;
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
    if (!isOnline) this.dropLine();
    if (isNoticed && !this.life.isOver) this.watchers.connection?.(isOnline);
  }

  comeToForeground(): void {
    if (!this.life.isOver) this.watchers.foreground?.();
  }

  dropLine(): void {
    const { line } = this;
    if (!line?.companyIds.size || this.life.isOver) return;
    line.companyIds.clear();
    line.listener.onConnectionChange(false);
  }

  hear(companyId: string): void {
    if (!this.line?.companyIds.has(companyId) || this.life.isOver) return;
    this.line.listener.onChange({ companyId, entityType: 'company', entityId: companyId });
  }

  private newDevice(): Device {
    const device = createDevice(this.ports(this.life));
    device.store.subscribe(() => this.onState(device.store.getState()));
    return device;
  }

  private ports(life: Life): Ports {
    const { random, scheduler } = this.world;
    const after = (delayMs: number, task: () => void): Cancel =>
      scheduler.after(delayMs, () => void (life.isOver || task()));
    const watch = (watchers: Phone['watchers']): Cancel => {
      const watching = Object.assign(this.watchers, watchers);
      return () => Object.keys(watchers).forEach(name => Reflect.deleteProperty(watching, name));
    };
    return {
      openStorage: name => this.wrapStorage(this.disk.open(name, life)),
      secrets: this.disk.secrets(life),
      newId: () => random.id(),
      defaultServerUrl: SERVER_URL,
      watchConnection: (_url, connection) => watch({ connection }),
      watchForeground: foreground => watch({ foreground }),
      clock: {
        now: () => scheduler.now() + this.clockErrorMs,
        uptimeMs: scheduler.uptimeMs,
        after,
      },
      httpAdapter: this.link.adapter(life),
      openChangeSocket: (_url, listener) => {
        const companyIds = new Set<string>();
        this.line = { listener, companyIds };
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
