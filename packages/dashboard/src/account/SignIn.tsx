import { requests, type Session, type User } from '@mbi/domain';
import { type ReactElement, useState } from 'react';

import { call } from '../api/client';
import { readSession, storeSession } from '../api/session';
import { Button } from '../components/Button';
import { Lobby } from '../frame/Lobby';
import { QuestionForm } from './QuestionForm';

interface Challenge {
  challengeId: string;
  email: string;
}

function AskEmail({ onChallenge }: { onChallenge(challenge: Challenge): void }): ReactElement {
  async function start(email: string): Promise<void> {
    const answer = await call<Session | { challengeId: string }>('POST', '/auth/start', { email });
    if ('token' in answer) storeSession(answer);
    else onChallenge({ ...answer, email });
  }
  return (
    <Lobby title="Sign in" lead="Reports, import and stock calculations for your company.">
      <QuestionForm
        label="Email"
        rule={requests.startSignIn.shape.email}
        input={{ type: 'email', autoComplete: 'email' }}
        onAnswer={start}
      />
    </Lobby>
  );
}

function AskCode({ challengeId, email, onBack }: Challenge & { onBack(): void }): ReactElement {
  async function verify(code: string): Promise<void> {
    storeSession(await call<Session>('POST', '/auth/verify', { challengeId, code }));
  }
  return (
    <Lobby title="Check your email" lead={`A six-digit code is on its way to ${email}.`}>
      <QuestionForm
        label="Code"
        rule={requests.verifySignIn.shape.code}
        input={{ inputMode: 'numeric', autoComplete: 'one-time-code' }}
        onAnswer={verify}
      />
      <Button variant="quiet" onClick={onBack}>
        Start again
      </Button>
    </Lobby>
  );
}

function AskName({ session }: { session: Session }): ReactElement {
  async function save(name: string): Promise<void> {
    const { user } = await call<{ user: User }>('PATCH', '/me', { name });
    // The call may have renewed the tokens.
    storeSession({ ...(readSession() ?? session), user });
  }
  return (
    <Lobby title="Welcome" lead="Colleagues see your name beside the changes that you make.">
      <QuestionForm
        label="Name"
        rule={requests.editProfile.shape.name.unwrap()}
        input={{ autoComplete: 'name' }}
        onAnswer={save}
      />
    </Lobby>
  );
}

export function SignIn({ session }: { session: Session | null }): ReactElement {
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  if (session) return <AskName session={session} />;
  if (challenge) return <AskCode {...challenge} onBack={() => setChallenge(null)} />;
  return <AskEmail onChallenge={setChallenge} />;
}
