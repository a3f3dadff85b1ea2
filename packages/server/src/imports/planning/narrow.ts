/** Applies each preference in turn, unless it would leave no candidate. */
export function narrow<T>(candidates: T[], ...preferences: ((candidate: T) => boolean)[]): T[] {
  return preferences.reduce((left, isPreferred) => {
    const preferred = left.length > 1 ? left.filter(isPreferred) : left;
    return preferred.length > 0 ? preferred : left;
  }, candidates);
}
