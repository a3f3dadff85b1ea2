import { mdiAlertOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Icon } from './Icon';

export function Empty({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div className="card empty">
      <h2>{title}</h2>
      <p className="muted">{children}</p>
    </div>
  );
}

export function Problem(props: { children: ReactNode; onRetry?(): void }): ReactElement {
  return (
    <div role="alert" className="problem">
      <Icon path={mdiAlertOutline} />
      <p className="grow">{props.children}</p>
      {props.onRetry && <Button onClick={props.onRetry}>Try again</Button>}
    </div>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A query's data, once there is any. A failed reload is shown above what was there. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  return (
    <>
      {query.error && <Problem onRetry={() => query.refetch()}>{query.error.message}</Problem>}
      {query.isPending && (
        <p role="status" className="card empty muted">
          Loading…
        </p>
      )}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
