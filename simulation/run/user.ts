import { ApiError, StorageError } from '@mbi/sync';

import type { Phone } from '../world/phone';
import * as catalogue from './catalogueActions';
import * as rejections from './rejectionActions';
import { EMAILS, type Run } from './run';
import { type Action, Screen } from './screen';
import { count, readNotice, receive, reverse, sell, transfer } from './stockActions';
import * as tally from './tallyActions';

const switchCompany = async (run: Run, { device, state }: Phone): Promise<void> => {
  const { random } = run.world;
  const { workspace } = device;
  const refreshing =
    state.companies.length === 0 || random.chance(0.3) ? workspace.refreshCompanies() : null;
  const company = random.chance(0.9) ? random.pick(state.companies) : undefined;
  await Promise.all([refreshing, workspace.openCompany(company?.id ?? null)]);
};

const ACTIONS = {
  ...{ receive, sell, transfer, count, reverse, readNotice },
  ...tally,
  ...rejections,
  ...catalogue,
  switchCompany: ({ run, phone }) => switchCompany(run, phone),
  signOut: ({ phone }) => phone.device.signOut(),
  syncNow: async ({ phone }) => void phone.device.workspace.syncNow(),
  returnToApp: async ({ phone }) => phone.comeToForeground(),
  dismissBanner: ({ company, view }) => company.dismissBanner(view.banners()[0]!.kind),
} satisfies Record<string, Action>;
type Weights = Partial<Record<keyof typeof ACTIONS, number>>;

const ANY_TIME: Weights = { switchCompany: 1, signOut: 1, syncNow: 1, returnToApp: 1 };
const STOCK_WORK: Weights = {
  receive: 6,
  sell: 7,
  transfer: 8,
  count: 8,
  reverse: 3,
  startTally: 3,
  editItem: 1,
};
const CATALOGUE_WORK: Weights = {
  createItem: 6,
  editItem: 3,
  addBarcode: 3,
  removeBarcode: 1,
  setMinimum: 2,
  createZone: 2,
  retire: 4,
};

/** Whoever is holding one phone. */
export class User {
  private actionsUnderWay = 0;

  constructor(
    private readonly run: Run,
    readonly phone: Phone,
  ) {}

  get isIdle(): boolean {
    return this.actionsUnderWay === 0;
  }

  /** Starts on something, sometimes before the last thing has finished. */
  act(): void {
    const { phone, run } = this;
    if (!this.isIdle && run.world.random.chance(0.5)) return;
    this.actionsUnderWay++;
    Promise.race([this.nextAction(), phone.app.ended])
      .catch((error: Error) => {
        const isExplained = error instanceof ApiError || error instanceof StorageError;
        run.journal.require(isExplained, `${phone.name} threw ${error.stack}`);
      })
      .finally(() => this.actionsUnderWay--);
  }

  private async nextAction(): Promise<unknown> {
    const { phone, run } = this;
    const { random } = run.world;
    const { phase, needsSignIn, user, view } = phone.state;
    const start = (action: string): void => run.world.note(action, phone.name);
    if (phone.app.isOver || phase === 'unreadable') {
      start('launch');
      return phone.launch();
    }
    if (phase === 'starting') return undefined;
    if (phase === 'signedOut' || (needsSignIn && random.chance(0.4))) {
      start('signIn');
      await phone.signIn((user && random.chance(0.8) ? user.email : random.pick(EMAILS)) ?? '');
      return phone.state.user && !phone.state.view && switchCompany(run, phone);
    }
    const name = random.weighted(view ? this.weights() : { switchCompany: 1 }) ?? 'switchCompany';
    start(name);
    return view ? ACTIONS[name](new Screen(run, phone)) : switchCompany(run, phone);
  }

  private weights(): Weights {
    const { view } = this.phone;
    const { isUnruly } = this.run.plan;
    if (!view.isLoaded) return { ...ANY_TIME, syncNow: 6 };
    return {
      ...ANY_TIME,
      ...STOCK_WORK,
      ...(isUnruly && CATALOGUE_WORK),
      ...(view.tally && { scanIntoTally: 10 }),
      ...(view.tallies.length > 0 && { saveTally: 8 }),
      ...(view.rejected.length > 0 && { retry: 5, retryAll: 3, discard: isUnruly ? 3 : 0 }),
      ...(view.notices().length > 0 && { readNotice: 4 }),
      ...(view.banners().length > 0 && { dismissBanner: 10 }),
    };
  }
}
