import { userSchema } from '@mbi/domain';
import * as z from 'zod';

/** One secret text, which holds the sign-in. */
export interface SecretStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
  /** Where other pages share the storage: reports each of their writes. Returns how to stop. */
  watch?(onWrite: () => void): () => void;
}

const personSchema = z.object({ serverUrl: z.string(), user: userSchema });
const tokensSchema = z.object({ token: z.string(), refreshToken: z.string() });
const challengeSchema = z.object({
  challengeId: z.string(),
  serverUrl: z.string(),
  email: z.string(),
  expiresAtMs: z.number(),
});
const stateSchema = z.object({
  /** Who signed in last, also once their tokens have ended. Null after a sign-out; else unknown. */
  person: personSchema.nullable().optional(),
  tokens: tokensSchema.nullable(),
  challenge: challengeSchema.nullable(),
});
/** Device storage formats 1 and 2 kept only the tokens, with the id of their profile. */
const earlierSchema = tokensSchema.extend({ owner: z.string() });

export type Person = z.infer<typeof personSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
/** A sign-in that is waiting for its code. */
export type Challenge = z.infer<typeof challengeSchema>;
export type AuthState = z.infer<typeof stateSchema>;
/** Finds out whose tokens an earlier release stored. */
export type Upgrade = (earlier: z.infer<typeof earlierSchema>) => Promise<Partial<AuthState>>;

export const UNKNOWN: AuthState = { tokens: null, challenge: null };

/** By email, which outlasts a restore of the server. */
export const isSamePerson = (one: Person, other: Person): boolean =>
  one.serverUrl === other.serverUrl && one.user.email === other.user.email;

/** The sign-in, in memory and in storage. It never throws: storage that fails only costs a sign-in. */
export class AuthStore {
  state = UNKNOWN;

  /** The stored text as last read or written. Any other was written by another page. */
  private storedText: string | null = null;
  private turn = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly secrets: SecretStorage,
    private readonly upgrade: Upgrade,
  ) {}

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  load(): Promise<void> {
    return this.inTurn(() => this.read());
  }

  /** `change` sees the latest state, also another page's, and returns null to leave it alone. */
  update(change: (state: AuthState) => Partial<AuthState> | null): Promise<void> {
    return this.inTurn(async () => {
      if (this.secrets.watch) await this.read();
      const changes = change(this.state);
      if (changes) await this.write({ ...this.state, ...changes });
    });
  }

  /** Reads nothing first, so that a page which is closing still gets it written. */
  replace(state: AuthState): Promise<void> {
    return this.inTurn(() => this.write(state));
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    const done = this.turn.then(task);
    this.turn = done.catch(() => {});
    return done;
  }

  private show(state: AuthState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }

  private async read(): Promise<void> {
    try {
      const text = await this.secrets.read();
      if (text === this.storedText) return;
      this.storedText = text;
      const stored: unknown = JSON.parse(text ?? 'null');
      const earlier = earlierSchema.safeParse(stored).data;
      if (earlier) await this.write({ ...UNKNOWN, ...(await this.upgrade(earlier)) });
      else this.show(stateSchema.safeParse(stored).data ?? UNKNOWN);
    } catch {
      // What is in memory still holds.
    }
  }

  private async write(state: AuthState): Promise<void> {
    const text = JSON.stringify(state);
    // If it cannot be stored, it lasts until the app closes. What it replaced must not come back.
    this.storedText = await this.secrets
      .write(text)
      .then(() => text)
      .catch(() => this.secrets.clear().then(() => null))
      .catch(() => this.storedText);
    this.show(state);
  }
}
