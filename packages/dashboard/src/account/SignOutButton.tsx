import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { call } from '../api/client';
import { readSession, storeSession } from '../api/session';
import { Button } from '../components/Button';

export function SignOutButton(): ReactElement {
  const navigate = useNavigate();
  function signOut(): void {
    const refreshToken = readSession()?.refreshToken;
    storeSession(null);
    void navigate('/');
    // Without a connection the tokens are still gone from this browser, and lapse on the server.
    call('POST', '/auth/sign-out', { refreshToken }).catch(() => undefined);
  }
  return (
    <Button variant="quiet" onClick={signOut}>
      Sign out
    </Button>
  );
}
