import { ApiError, StorageError } from '@mbi/sync';

import type { Phone } from '../world/phone';
import * as catalogue from './catalogueDeeds';
import { type Deed, Sitting } from './sitting';
import { EMAILS, type Stage } from './stage';
import * as stock from './stockDeeds';

const switchCompany = async (stage: Stage, { device, state }: Phone): Promise<void> => {
  const { random } = stage.world;
  const { workspace } = device;
  const refreshing =
    state.companies.length === 0 || random.chance(0.3) ? workspace.refreshCompanies() : null;
  const company = random.chance(0.9) ? random.pick(state.companies) : undefined;
  await Promise.all([refreshing, workspace.openCompany(company?.id ?? null)]);
};

const DEEDS = {
  ...stock,
  ...catalogue,
  switchCompany: ({ stage, phone }) => switchCompany(stage, phone),
  signOut: ({ phone }) => phone.device.signOut(),
  syncNow: async ({ phone }) => void phone.device.workspace.syncNow(),
  returnToApp: async ({ phone }) => phone.comeToForeground(),
  dismissNotice: ({ company }) => company.dismissBanner('restore'),
} satisfies Record<string, Deed>;
type Weights = Partial<Record<keyof typeof DEEDS, number>>;

const ANY_TIME: Weights = { switchCompany: 2, signOut: 1, syncNow: 1, returnToApp: 1 };
const TRUTHFUL: Weights = {
  receive: 5,
  sell: 6,
  transfer: 8,
  count: 6,
  undo: 2,
  scanIntoTally: 3,
  editItem: 1,
};
const CARELESS: Weights = { ...TRUTHFUL, createItem: 3, editItem: 3, createZone: 1, retire: 3 };

/** Whoever is holding one phone. */
export class User {
  private deedsUnderWay = 0;

  constructor(
    private readonly stage: Stage,
    readonly phone: Phone,
  ) {}

  get isIdle(): boolean {
    return this.deedsUnderWay === 0;
  }

  /** Starts on something, sometimes before the last thing has finished. */
  act(): void {
    const { phone, stage } = this;
    if (!this.isIdle && stage.world.random.chance(0.5)) return;
    this.deedsUnderWay++;
    Promise.race([this.nextDeed(), phone.life.ended])
      .catch((error: Error) => {
        const isExplained = error instanceof ApiError || error instanceof StorageError;
        stage.journal.require(isExplained, `${phone.name} threw ${error.stack}`);
      })
      .finally(() => this.deedsUnderWay--);
  }

  private async nextDeed(): Promise<unknown> {
    const { phone, stage } = this;
    const { random } = stage.world;
    const { phase, needsSignIn, user, view } = phone.state;
    const start = (deed: string): void => stage.world.note(deed, phone.name);
    if (phone.life.isOver || phase === 'unreadable') {
      start('launch');
      return phone.launch();
    }
    if (phase === 'starting') return undefined;
    if (phase === 'signedOut' || (needsSignIn && random.chance(0.4))) {
      start('signIn');
      await phone.signIn((user && random.chance(0.8) ? user.email : random.pick(EMAILS)) ?? '');
      return phone.state.user && !phone.state.view && switchCompany(stage, phone);
    }
    const name = random.weighted(view ? this.weights() : { switchCompany: 1 }) ?? 'switchCompany';
    start(name);
    return view ? DEEDS[name](new Sitting(stage, phone)) : switchCompany(stage, phone);
  }

  private weights(): Weights {
    const { isLoaded, tally, rejected } = this.phone.view;
    const wasRestored = this.phone.view.banners().length > 0;
    const { isTruthful } = this.stage.plan;
    if (!isLoaded) return { ...ANY_TIME, syncNow: 6 };
    return {
      ...ANY_TIME,
      ...(isTruthful ? TRUTHFUL : CARELESS),
      ...(tally && { saveTally: 6 }),
      ...(rejected.length > 0 && { retry: 8, discard: isTruthful ? 0 : 3 }),
      ...(wasRestored && { dismissNotice: 10 }),
    };
  }
}
