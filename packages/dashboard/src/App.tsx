import type { ReactElement } from 'react';
import { Route, Routes } from 'react-router';

import { SignIn } from './account/SignIn';
import { useSession } from './api/session';
import { CompanyPicker } from './company/CompanyPicker';
import { CompanyFrame } from './frame/CompanyFrame';

export function App(): ReactElement {
  const session = useSession();
  // Signing in happens in place, so a link to a report leads to that report.
  if (!session?.user.name) return <SignIn session={session} />;
  return (
    <Routes>
      <Route index element={<CompanyPicker />} />
      <Route path=":companyId/*" element={<CompanyFrame />} />
    </Routes>
  );
}
