import { configureStore, type Store, type UnknownAction } from '@reduxjs/toolkit';
import {
  type PersistConfig,
  type Persistor,
  persistReducer,
  type PersistState,
  persistStore,
} from 'redux-persist';

import type { KeyValueStorage } from '../ports';
import type { Action } from './action';
import { type Layout, ShardEngine } from './shardEngine';
import { TaskQueue } from './taskQueue';

/** Raise it with any change to what is stored, and add to the shape's `formerFormats`. */
const STORAGE_FORMAT = 3;

export class StorageError extends Error {}

export function failToRead(cause: unknown): never {
  throw new StorageError('The data on this device could not be read. Try again.', { cause });
}

export interface StoredShape<State> extends Layout<keyof State & string> {
  initial: State;
  /** By number, those formats in which this state was stored in another way. */
  formerFormats?: Record<number, FormerFormat<State>>;
}

interface FormerFormat<State> extends Layout {
  migrate(stored: Record<string, unknown>): Partial<State>;
}

async function readState<State>(
  storage: KeyValueStorage,
  engine: ShardEngine,
  { initial, formerFormats }: StoredShape<State>,
): Promise<State | 'newer'> {
  const texts = await storage.getMany(await storage.getAllKeys());
  const { version = STORAGE_FORMAT }: Partial<PersistState> = JSON.parse(texts._persist ?? '{}');
  if (version > STORAGE_FORMAT) return 'newer';
  const former = formerFormats?.[version];
  if (former) engine.supersede(texts);
  const stored = (former ? new ShardEngine(storage, former) : engine).read(texts);
  const fields = Object.fromEntries(Object.entries(stored).filter(([key]) => key !== '_persist'));
  return { ...initial, ...(former?.migrate(fields) ?? fields) };
}

/**
 * A Redux store whose changes are transactions: one at a time, on disk before anyone sees them,
 * and taken back when the write fails. So memory never holds what a restart would lose.
 */
export class DurableStore<State extends object> {
  /** The state as it is on disk. */
  state: State;
  onCommit: () => void = () => {};

  private readonly tasks = new TaskQueue();
  private writeFailure: unknown;
  private isClosed = false;
  private readonly redux: Store<State>;
  private readonly persistor: Persistor;

  /** Reads before redux-persist starts, which would answer a failed read by overwriting. */
  static async open<State extends object>(
    storage: KeyValueStorage,
    shape: StoredShape<State>,
  ): Promise<DurableStore<State>> {
    const engine = new ShardEngine(storage, shape);
    const state = await readState(storage, engine, shape).catch(failToRead);
    if (state === 'newer') {
      throw new StorageError('A newer version of the app saved this data. Update the app.');
    }
    return new DurableStore<State>(engine, state);
  }

  private constructor(
    private readonly engine: ShardEngine,
    opened: State,
  ) {
    this.state = opened;
    const config = {
      key: 'state',
      version: STORAGE_FORMAT,
      storage: {
        getItem: async () => undefined,
        setItem: (_key: string, state: Record<string, unknown>) => engine.write(state),
        removeItem: async () => {},
      },
      serialize: false,
      timeout: 0,
      writeFailHandler: (failure: unknown) => (this.writeFailure = failure ?? 'unknown'),
    } satisfies PersistConfig<State>;
    const reducer = (state: State = opened, action: UnknownAction): State =>
      (action as Partial<Action<State>>).reduce?.(state) ?? state;
    this.redux = configureStore({
      reducer: persistReducer(config, reducer),
      middleware: () => [] as never,
      devTools: false,
    }) as Store<State>;
    let onReady = (): void => {};
    const ready = new Promise<void>(resolve => (onReady = resolve));
    this.persistor = persistStore(this.redux, undefined, onReady);
    this.tasks.run(() => ready.then(() => this.persistor.flush()).then(() => engine.sweep()));
  }

  /**
   * Resolves once the change is on disk. Rejects with a StorageError, having changed nothing.
   * Given a function, it asks for the action after all earlier commits have ended.
   */
  commit(source: Action<State> | ((state: State) => Action<State> | null)): Promise<void> {
    return this.tasks.run(async () => {
      if (this.isClosed) throw new StorageError('This company is no longer open on this device.');
      const action = typeof source === 'function' ? source(this.state) : source;
      const before = this.redux.getState();
      if (action) this.redux.dispatch(action);
      const next = this.redux.getState();
      if (next === before) return;
      const cause = await this.flush();
      if (cause) {
        this.redux.dispatch({ type: 'store/writeFailed', reduce: () => before });
        await this.flush();
        const message = 'This device could not save the change. Free some storage and try again.';
        throw new StorageError(message, { cause });
      }
      this.state = next;
      this.onCommit();
      // A turn of its own, so that the user is not kept waiting for the tidying up.
      this.tasks.run(() => (this.isClosed ? undefined : this.engine.sweep()));
    });
  }

  /** Waits for the changes under way, and refuses later ones. */
  async close(): Promise<void> {
    await this.closeIf(() => true);
  }

  /** Judges the state after the changes under way, so that none slips in before it closes. */
  closeIf(isDue: (state: State) => boolean): Promise<boolean> {
    return this.tasks.run(() => (this.isClosed ||= isDue(this.state)));
  }

  /** Returns the failure of the write, if any, which redux-persist's own `flush` swallows. */
  private async flush(): Promise<unknown> {
    this.writeFailure = undefined;
    await this.persistor.flush();
    return this.writeFailure;
  }
}
