import type { Challenge } from '@mbi/client';
import { requests } from '@mbi/domain';
import type { ReactElement } from 'react';

import { auth, currentSession } from '../api/session';
import { Button } from '../components/Button';
import { Lobby } from '../frame/Lobby';
import { QuestionForm } from './QuestionForm';

function AskEmail(): ReactElement {
  return (
    <Lobby title="Sign in" lead="Reports, import and stock calculations for your company.">
      <QuestionForm
        label="Email"
        rule={requests.startSignIn.shape.email}
        input={{ type: 'email', autoComplete: 'email' }}
        onAnswer={email => auth.start(email, location.origin)}
      />
    </Lobby>
  );
}

function AskCode({ challenge }: { challenge: Challenge }): ReactElement {
  return (
    <Lobby title="Check your email" lead={`A six-digit code is on its way to ${challenge.email}.`}>
      <QuestionForm
        label="Code"
        rule={requests.verifySignIn.shape.code}
        input={{ inputMode: 'numeric', autoComplete: 'one-time-code' }}
        onAnswer={code => auth.verify(challenge, code)}
      />
      <Button variant="quiet" onClick={() => auth.dropChallenge()}>
        Start again
      </Button>
    </Lobby>
  );
}

function AskName(): ReactElement {
  return (
    <Lobby title="Welcome" lead="Colleagues see your name beside the changes that you make.">
      <QuestionForm
        label="Name"
        rule={requests.editProfile.shape.name.unwrap()}
        input={{ autoComplete: 'name' }}
        onAnswer={name => currentSession().editUser({ name })}
      />
    </Lobby>
  );
}

export function SignIn(props: { needsName: boolean; challenge: Challenge | null }): ReactElement {
  if (props.needsName) return <AskName />;
  return props.challenge ? <AskCode challenge={props.challenge} /> : <AskEmail />;
}
