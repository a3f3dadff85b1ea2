/** Takes the answer of a picker. It cannot be a param, since params live in the URL. */
export type Asker = (answer: never) => void;

const askers = new Map<string, Asker>();

export function setAsker(picker: string, asker: Asker): void {
  askers.set(picker, asker);
}

export function takeAsker(picker: string): Asker | undefined {
  const asker = askers.get(picker);
  askers.delete(picker);
  return asker;
}

/** For as long as the picker is open. If it closes unanswered, no later one answers in its place. */
export function holdAsker(picker: string): () => void {
  const asker = askers.get(picker);
  return () => {
    if (askers.get(picker) === asker) askers.delete(picker);
  };
}
