import { tallyIdOf } from '@mbi/domain';
import type { CompanyView, ShownEntry } from '@mbi/sync';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';

import { Row } from '@/components';
import { useCompany, useUserId } from '@/hooks';
import { useNavigate } from '@/navigation';

import { joinPhrases } from '../records/wording';
import { authorOf, isLogged } from './entries';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { ownLines, tallyTextsOf } from './tallyTexts';
import { clockTime } from './times';

/** The id of the entry's tally, if that has other lines too. */
export function sharedTallyIdOf(view: CompanyView, entry: ShownEntry): string | undefined {
  const tallyId = tallyIdOf(entry);
  return tallyId && view.tallyTotals(tallyId).lines > 1 ? tallyId : undefined;
}

/** A whole tally, given any of its lines. An entry that stands alone gets an ordinary row. */
export const TallyRow = memo((props: EntryRowProps): ReactNode => {
  const tallyId = useCompany(view => sharedTallyIdOf(view, props.entry));
  return tallyId ? <WholeTally tallyId={tallyId} {...props} /> : <EntryRow {...props} />;
});

function WholeTally(props: EntryRowProps & { tallyId: string }): ReactNode {
  const { tallyId, entry, branchId, selected } = props;
  const navigate = useNavigate();
  const readerId = useUserId();
  const { title, where, amount, reversal, author } = useCompany(view => {
    const held = ownLines(view.activity({ tallyId }));
    const lines = held.length > 0 ? held : ownLines([entry]);
    return {
      ...tallyTextsOf(view, lines, view.tallyTotals(tallyId), branchId),
      author: authorOf(view, entry.userId, readerId),
    };
  }, isEqual);
  return (
    <Row
      title={title}
      detail={joinPhrases([clockTime(entry.at), author, where, reversal])}
      quantity={amount}
      quiet={reversal === 'reversed'}
      pending={!isLogged(entry)}
      selected={selected}
      onPress={() => navigate('TallyLines', { tallyId })}
    />
  );
}
