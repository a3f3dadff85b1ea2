import { ApiError } from '@mbi/client';
import { serverAddressField } from '@mbi/sync';
import { AppState, Platform } from 'react-native';

/** The refusal can arrive just before the prompt does. */
const PROMPT_SHOWS_WITHIN_MS = 500;

const NOT_ALLOWED =
  'The server cannot be reached. Check its address, and that Inventory is on under Settings › Privacy & Security › Local Network.';

const isUnreachable = (error: unknown): boolean =>
  error instanceof ApiError && error.kind === 'unreachable';

/**
 * For the first call to a server. An iPhone asks before an app may use the local network, and can
 * refuse the call while it asks (TN3179). Its prompt shows only as the app becoming inactive.
 */
export async function withLocalNetworkPrompt<Answer>(
  address: string,
  call: () => Promise<Answer>,
): Promise<Answer> {
  if (Platform.OS !== 'ios') return call();
  let wasPrompted = false;
  let onActive = (): void => {};
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') onActive();
    else wasPrompted = true;
  });
  try {
    return await call().catch(async (error: unknown) => {
      if (!isUnreachable(error)) throw error;
      await new Promise<void>(resolve => setTimeout(resolve, PROMPT_SHOWS_WITHIN_MS));
      if (!wasPrompted) throw error;
      if (AppState.currentState !== 'active')
        await new Promise<void>(resolve => (onActive = resolve));
      return call();
    });
  } catch (error) {
    // Only local addresses may use plain http.
    const isLocal = serverAddressField.safeParse(address).data?.startsWith('http:');
    throw isLocal && isUnreachable(error) ? new ApiError('unreachable', NOT_ALLOWED) : error;
  } finally {
    subscription.remove();
  }
}
