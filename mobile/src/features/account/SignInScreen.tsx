import { requests } from '@mbi/domain';
import { ApiError } from '@mbi/sync';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { FormField, Group, Icon, Row, Screen, Text, useSubmit, useZodForm } from '@/components';
import { countOfChanges } from '@/features/sync/wording';
import { useDevice } from '@/hooks';
import { useGoBack } from '@/navigation';
import { defaultServerUrl } from '@/platform/address';
import { device } from '@/platform/device';
import { withLocalNetworkPrompt } from '@/platform/localNetwork';
import { space } from '@/theme';

import { CodeStep } from './CodeStep';
import { InsecureAddressNotice } from './InsecureAddressNotice';
import { SignInStep } from './SignInStep';

// The device checks the address, since it knows where it still has work to deliver.
const signInSchema = requests.startSignIn.extend({ server: z.string() });
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen(): ReactNode {
  const lastServer = useDevice(state => state.serverUrl);
  const unsentWork = useDevice(state => state.unsentWork);
  const challenge = useDevice(state => state.challenge);
  const form = useZodForm(signInSchema, {
    email: '',
    server: defaultServerUrl ?? challenge?.serverUrl ?? lastServer ?? '',
  });
  const send = async ({ email, server }: z.output<typeof signInSchema>): Promise<void> => {
    try {
      await device.signIn(email, server);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'server_address') throw error;
      form.setError('server', { message: error.message }, { shouldFocus: true });
    }
  };
  if (challenge) return <CodeStep challenge={challenge} mayChangeEmail />;
  return (
    <SignInStep
      title="Sign in"
      subtitle="Stock at every branch, with or without a signal."
      leading={<Wordmark />}
      form={form}
      onContinue={values => withLocalNetworkPrompt(values.server, () => send(values))}
    >
      <Group footer="There is no password. New here? The same steps create your account.">
        <FormField
          control={form.control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoFocus
          {...VERBATIM}
        />
        {defaultServerUrl === null && (
          <FormField
            control={form.control}
            name="server"
            label="Server address"
            placeholder="stock.example.com"
            inputMode="url"
            {...VERBATIM}
          />
        )}
      </Group>
      <Group header="Waiting on this device" footer="They are kept for that person’s next sign-in.">
        {unsentWork.map(({ email, count }) => (
          <Row key={email} title={`${countOfChanges(count)} not sent`} detail={email} pending />
        ))}
      </Group>
      <InsecureAddressNotice />
    </SignInStep>
  );
}

/** For a session that has ended. It lies over the user's work, which stays where it is. */
export function SignInAgainScreen(): ReactNode {
  const { email = '' } = useDevice(state => state.user) ?? {};
  const server = useDevice(state => state.serverUrl ?? undefined);
  const needsSignIn = useDevice(state => state.needsSignIn);
  const waitingCount = useDevice(state => state.view?.waiting.length ?? 0);
  const challenge = useDevice(state => state.challenge);
  const { run, busy, failure } = useSubmit();
  const goBack = useGoBack();
  useEffect(() => {
    if (!needsSignIn) goBack();
  }, [needsSignIn, goBack]);
  if (challenge?.email === email) return <CodeStep challenge={challenge} />;
  return (
    <Screen
      title="Sign in again"
      subtitle="Your sign-in has expired. Your work is kept on this device, and syncs once you sign in."
      error={failure}
      bottomActions={[
        { label: 'Work offline', onPress: goBack },
        {
          label: 'Continue',
          primary: true,
          disabled: busy,
          onPress: () => run(() => device.signIn(email, server)),
        },
      ]}
    >
      <Group>
        <Row icon="account-outline" title={email} />
        {waitingCount > 0 && (
          <Row icon="clock-outline" title={`${countOfChanges(waitingCount)} waiting`} />
        )}
      </Group>
    </Screen>
  );
}

function Wordmark(): ReactNode {
  return (
    <View style={styles.wordmark}>
      <Icon name="package-variant-closed" size={22} />
      <Text variant="label" strong style={styles.name}>
        Multi Branch Inventory
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  wordmark: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
  },
});
