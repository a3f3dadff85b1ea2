import { type CompanySummary, ROLE_LABELS } from '@mbi/domain';
import { mdiChevronRight } from '@mdi/js';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { SignOutButton } from '../account/SignOutButton';
import { call } from '../api/client';
import { Icon } from '../components/Icon';
import { Empty, Loaded, Problem } from '../components/States';
import { Lobby } from '../frame/Lobby';

function CompanyList({ companies }: { companies: CompanySummary[] }): ReactElement {
  const navigate = useNavigate();
  const open = useMutation({
    async mutationFn({ id, status }: CompanySummary) {
      if (status === 'invited') await call('POST', `/companies/${id}/join`);
      await navigate(`/${id}/stock`);
    },
  });
  if (companies.length === 0) {
    return (
      <Empty title="No company yet">
        <a href="/">Create a company in the app</a>, or ask a colleague for an invitation.
      </Empty>
    );
  }
  return (
    <>
      <ul className="card rows">
        {companies.map(company => (
          <li key={company.id}>
            <button type="button" onClick={() => open.mutate(company)}>
              <span className="grow">{company.name}</span>
              {company.status === 'invited' && <span className="muted">Join as</span>}
              <span className="muted">{ROLE_LABELS[company.role]}</span>
              <Icon path={mdiChevronRight} />
            </button>
          </li>
        ))}
      </ul>
      {open.error && <Problem>{open.error.message}</Problem>}
    </>
  );
}

export function CompanyPicker(): ReactElement {
  const query = useQuery({
    queryKey: ['companies'],
    queryFn: () => call<{ companies: CompanySummary[] }>('GET', '/companies'),
  });
  return (
    <Lobby title="Companies" lead="Choose the one to look at.">
      <Loaded query={query}>{({ companies }) => <CompanyList companies={companies} />}</Loaded>
      <SignOutButton />
    </Lobby>
  );
}
