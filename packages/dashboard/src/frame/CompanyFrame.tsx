import { can, explainForbidden, NOT_A_MEMBER_MESSAGE } from '@mbi/domain';
import type { ReactElement } from 'react';
import { Link, Navigate, useParams } from 'react-router';

import { CompanyContext, useCompany } from '../company/useCompany';
import { useOpenCompany } from '../company/useOpenCompany';
import { Empty, Loaded, Problem } from '../components/States';
import { PAGE_GROUPS } from '../pages';
import { Lobby } from './Lobby';
import { Page } from './Page';
import { Sidebar } from './Sidebar';

function CurrentPage(): ReactElement {
  const { company, role } = useCompany();
  const path = useParams()['*'];
  const page = Object.values(PAGE_GROUPS)
    .flat()
    .find(candidate => candidate.path === path);
  if (!page) return <Navigate to={`/${company.id}/stock`} replace />;
  if (!page.permission || can(role, page.permission)) return <page.Component />;
  return (
    <Page title={page.title}>
      <Empty title="Not for your role">{explainForbidden(role, page.permission)}</Empty>
    </Page>
  );
}

export function CompanyFrame(): ReactElement {
  const { companyId = '' } = useParams();
  const query = useOpenCompany(companyId);
  if (!query.data) {
    return (
      <Lobby title="Dashboard">
        <Loaded query={query}>{() => <Problem>{NOT_A_MEMBER_MESSAGE}</Problem>}</Loaded>
        <Link to="/">Choose another company</Link>
      </Lobby>
    );
  }
  return (
    <CompanyContext value={query.data}>
      <div className="frame">
        <Sidebar />
        <main className="page" key={companyId}>
          <CurrentPage />
        </main>
      </div>
    </CompanyContext>
  );
}
