import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Row } from '@/components';
import { useCompany } from '@/hooks';

import { authorOf } from './entries';
import { dateAndTime } from './times';

/** "By Ann", and when. */
export function Signature(props: { title: string; of: { userId: string; at: string } }): ReactNode {
  const { title, of } = props;
  const author = useCompany(view => authorOf(view, of.userId));
  return <Row title={`${title} ${author}`} detail={dateAndTime(of.at)} />;
}

export function ReversedBy({ operationId }: { operationId: string }): ReactNode {
  const undo = useCompany(view => view.undoOf(operationId), shallowEqual);
  return undo && <Signature title="Reversed by" of={undo} />;
}
