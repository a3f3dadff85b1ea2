import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/App';
import { device } from '@/platform/device';

import { server } from './company';
import { tidyUps } from './eachTest';
import { boundSession, type CodeInView } from './native/camera';
import {
  dimensions,
  emit,
  type Hardware,
  hardware,
  newHardware,
  setAppState,
  switchTo,
} from './native/hardware';
import { setOnline, SHOP_ADDRESS } from './native/network';
import { eventsOfKeys, focus } from './native/textField';
import { eventually, fill, happen, see, sleep, tap } from './screen';

const FRAMES_FOR_A_READ = 3;
/** Longer than the scanner takes to accept that a code has left the view. */
const LOOK_AWAY_MS = 1000;

let isAppRunning = false;

/** Whatever the app still sends or writes while it is taken down is lost. */
async function killApp() {
  if (!isAppRunning) return;
  isAppRunning = false;
  switchTo(newHardware({ screen: hardware.screen, disk: hardware.disk.copy() }));
  setOnline(false);
  await screen.unmountAsync();
  await device.stop();
}

/** One installation of the app. Phones take turns: opening one closes the other, as if killed. */
export class Phone {
  readonly hardware: Hardware;
  private readonly lastShownMs = new Map<string, number>();

  constructor(traits: Partial<Hardware> = {}) {
    this.hardware = newHardware({ serverUrl: server.url, ...traits });
  }

  async open() {
    await killApp();
    isAppRunning = true;
    switchTo(this.hardware);
    setOnline(this.hardware.isOnline);
    render(<App />);
    // A real server answers in its own time, which act() cannot wrap.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  }

  restart = () => this.open();

  /** The power goes and comes back. Whatever had not been flushed to the disk is gone. */
  async pullBattery() {
    await killApp();
    this.hardware.disk.losePower();
    await this.open();
  }

  /** From the first screen, up to the company picker or the code step. */
  async signIn(email: string) {
    await fill({ Email: email, 'Server address': SHOP_ADDRESS });
    await tap('Continue');
  }

  goOffline = () => setOnline(false);
  goOnline = () => setOnline(true);
  setAppState = (state: 'active' | 'inactive' | 'background') => happen(() => setAppState(state));

  /** Turns it a quarter. */
  turn() {
    const { width, height } = this.hardware.screen;
    this.hardware.screen = { width: height, height: width };
    happen(() => emit('didUpdateDimensions', dimensions()));
  }

  get isKeyboardUp() {
    return focus.isKeyboardUp;
  }

  /** Android's own Back button. An iPhone has none, so there it is the screen's way out. */
  async back() {
    if (Platform.OS === 'ios') return tap(/^(Back|Cancel|Close|Keep editing)$/);
    happen(() => emit('hardwareBackPress'));
    await sleep(0);
  }

  /** Holds codes in front of the camera, all at once, until it has had a good look. */
  async scan(...codes: (string | CodeInView)[]) {
    const inView = codes.map(code => (typeof code === 'string' ? { text: code } : code));
    const session = await eventually(() => {
      if (!boundSession?.isRunning) throw new Error('The camera is not running');
      return boundSession;
    });
    const lastShownMs = Math.max(...inView.map(({ text }) => this.lastShownMs.get(text!) ?? 0));
    await sleep(Math.max(0, lastShownMs + LOOK_AWAY_MS - Date.now()));
    const enough = session.frames + FRAMES_FOR_A_READ;
    this.hardware.inView = inView;
    while (session.isRunning && session.frames < enough) await sleep(5);
    this.hardware.inView = [];
    for (const { text } of inView) this.lastShownMs.set(text!, Date.now());
  }

  /** One read of a hardware scanner, with its ending: "\n" is Enter, and "\t" is Tab. */
  async pressKeys(keys: string, gapMs?: number) {
    await eventually(() => expect(focus.field !== null).toBe(true));
    for (const deliver of eventsOfKeys(keys, gapMs)) happen(deliver);
    await sleep(0);
  }
}

/** A fresh install, at its first screen. */
export async function newPhone(traits?: Partial<Hardware>) {
  const phone = new Phone(traits);
  await phone.open();
  return phone;
}

/** A phone on which `user` has signed in and opened their company. It shows Home. */
export async function phoneOf(user: { email: string }, traits?: Partial<Hardware>) {
  const phone = await newPhone(traits);
  await phone.signIn(user.email);
  await tap('North Goods');
  await see('Synced');
  return phone;
}

tidyUps.push(killApp);
