/** On a phone a saved sheet fades out with its route. */
export const vanishThen = (_routeKey: string, leave: () => void): void => leave();

export const useVanishedKey = (): string | null => null;
