import type { ReactElement } from 'react';
import { Route, Routes } from 'react-router';

import { SignIn } from './account/SignIn';
import { useAuth } from './api/session';
import { CompanyPicker } from './company/CompanyPicker';
import { CompanyFrame } from './frame/CompanyFrame';

export function App(): ReactElement {
  const { person, tokens, challenge } = useAuth();
  const user = tokens && person?.user;
  // Signing in happens in place, so a link to a report leads to that report.
  if (!user?.name) return <SignIn needsName={Boolean(user)} challenge={challenge} />;
  return (
    <Routes key={user.id}>
      <Route index element={<CompanyPicker />} />
      <Route path=":companyId/*" element={<CompanyFrame />} />
    </Routes>
  );
}
