import { requests } from '@mbi/domain';
import type { Challenge } from '@mbi/sync';
import type { ReactNode } from 'react';

import { FormField, Group, Row, showSnackbar, useZodForm } from '@/components';
import { device } from '@/platform/device';

import { SignInStep } from './SignInStep';

interface Props {
  challenge: Challenge;
  mayChangeEmail?: boolean;
}

const codeSchema = requests.verifySignIn.pick({ code: true });

/** A new code starts the step afresh, without what was typed or went wrong before. */
export function CodeStep(props: Props): ReactNode {
  return <CodeForm key={props.challenge.challengeId} {...props} />;
}

function CodeForm({ challenge, mayChangeEmail }: Props): ReactNode {
  const { email, serverUrl } = challenge;
  const form = useZodForm(codeSchema, { code: '' });
  const resend = async (): Promise<void> => {
    await device.signIn(email, serverUrl);
    showSnackbar({ message: `A new code is on its way to ${email}` });
  };
  return (
    <SignInStep
      title="Enter your code"
      subtitle={`A six-digit code was sent to ${email}.`}
      form={form}
      onContinue={({ code }) => device.verifyCode(challenge, code)}
    >
      <Group footer="It works once, for ten minutes. A server that cannot send email shows it in its terminal.">
        <FormField
          control={form.control}
          name="code"
          label="Code"
          placeholder="000000"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Group>
      <Group>
        <Row title="Send a new code" chevron={false} onPress={resend} />
        {mayChangeEmail && (
          <Row title="Use another email" chevron={false} onPress={() => device.dropChallenge()} />
        )}
      </Group>
    </SignInStep>
  );
}
