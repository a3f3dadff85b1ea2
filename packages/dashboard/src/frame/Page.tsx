import type { ReactElement, ReactNode } from 'react';

import { useCompany } from '../company/useCompany';

interface Props {
  title: string;
  lead?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, lead, actions, children }: Props): ReactElement {
  const { company } = useCompany();
  return (
    <>
      <title>{`${title} · ${company.name}`}</title>
      <header className="page-header">
        <div className="grow">
          <h1>{title}</h1>
          {lead && <p className="muted">{lead}</p>}
        </div>
        {actions}
      </header>
      {children}
    </>
  );
}
