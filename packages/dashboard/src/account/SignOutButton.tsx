import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { currentSession } from '../api/session';
import { Button } from '../components/Button';

export function SignOutButton(): ReactElement {
  const navigate = useNavigate();
  async function signOut(): Promise<void> {
    await currentSession().signOut();
    await navigate('/', { replace: true });
  }
  return (
    <Button variant="quiet" onClick={signOut}>
      Sign out
    </Button>
  );
}
