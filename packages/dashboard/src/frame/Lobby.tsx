import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  lead?: string;
  children: ReactNode;
}

/** The narrow frame of the pages that come before a company is open. */
export function Lobby({ title, lead, children }: Props): ReactElement {
  return (
    <main className="lobby stack">
      <title>{`${title} · Multi Branch Inventory`}</title>
      <header>
        <p className="product">Multi Branch Inventory</p>
        <h1>{title}</h1>
        {lead && <p className="muted">{lead}</p>}
      </header>
      {children}
    </main>
  );
}
