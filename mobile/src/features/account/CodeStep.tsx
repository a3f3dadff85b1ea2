import { requests } from '@mbi/domain';
import type { Challenge } from '@mbi/sync';
import { type ReactNode, useState } from 'react';

import { FormField, Group, Row, showSnackbar, useZodForm } from '@/components';
import { device } from '@/platform/device';

import { SignInStep } from './SignInStep';

export interface SentCode {
  email: string;
  challenge: Challenge;
}

const codeSchema = requests.verifySignIn.pick({ code: true });

export function CodeStep(props: SentCode & { onChangeEmail?: () => void }): ReactNode {
  const { email, onChangeEmail } = props;
  const [challenge, setChallenge] = useState(props.challenge);
  const form = useZodForm(codeSchema, { code: '' });
  const resend = async (): Promise<void> => {
    setChallenge((await device.signIn(email, challenge.serverUrl)) ?? challenge);
    form.reset();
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
        {onChangeEmail && <Row title="Use another email" chevron={false} onPress={onChangeEmail} />}
      </Group>
    </SignInStep>
  );
}
