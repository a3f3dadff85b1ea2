import { type CompanySummary, describeSender, ROLE_LABELS } from '@mbi/domain';
import { mdiChevronRight, mdiClose } from '@mdi/js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useNavigate } from 'react-router';

import { SignOutButton } from '../account/SignOutButton';
import { call } from '../api/client';
import { Icon } from '../components/Icon';
import { Empty, Loaded, Problem } from '../components/States';
import { Lobby } from '../frame/Lobby';
import { DeclineDialog } from './DeclineDialog';

interface ListProps {
  companies: CompanySummary[];
  onDecline(company: CompanySummary): void;
}

function CompanyList({ companies, onDecline }: ListProps): ReactElement {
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
              <span className="grow">
                {company.name}
                <small>
                  {company.status === 'invited' && 'Join as '}
                  {ROLE_LABELS[company.role]}
                </small>
                {company.invitedBy && <small>{describeSender(company.invitedBy)}</small>}
              </span>
              <Icon path={mdiChevronRight} />
            </button>
            {company.status === 'invited' && (
              <button
                type="button"
                className="row-action"
                title="Decline"
                aria-label={`Decline the invitation to ${company.name}`}
                onClick={() => onDecline(company)}
              >
                <Icon path={mdiClose} />
              </button>
            )}
          </li>
        ))}
      </ul>
      {open.error && <Problem>{open.error.message}</Problem>}
    </>
  );
}

export function CompanyPicker(): ReactElement {
  const [declining, setDeclining] = useState<CompanySummary>();
  const query = useQuery({
    queryKey: ['companies'],
    queryFn: () => call<{ companies: CompanySummary[] }>('GET', '/companies'),
  });
  return (
    <Lobby title="Companies" lead="Choose the one to look at.">
      <Loaded query={query}>
        {({ companies }) => <CompanyList companies={companies} onDecline={setDeclining} />}
      </Loaded>
      {declining && <DeclineDialog company={declining} onClose={() => setDeclining(undefined)} />}
      <SignOutButton />
    </Lobby>
  );
}
