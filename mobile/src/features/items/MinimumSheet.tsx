import { can, explainForbidden, formatQuantity, readTypedQuantity } from '@mbi/domain';
import { type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { announce, QuantityStepper, Sheet } from '@/components';
import { useCompany, useRole } from '@/hooks';
import type { ScreenProps } from '@/navigation';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { savedOrThrow } from '../records/saving';
import { joinDetails } from '../records/wording';
import { SavePreview } from '../stock/SavePreview';
import { shelfIdsOf } from './itemBranches';
import { ShelfRow } from './ItemStock';

function effectOf(minimum: number | null): string {
  if (minimum === null) return 'With none, Running low lists it once it is out';
  if (minimum === 0) return 'Running low never lists it';
  return `Running low lists it at ${formatQuantity(minimum)} or fewer`;
}

/** An item's minimum in one branch. An empty field is none. */
export function MinimumSheet({ route }: ScreenProps<'Minimum'>): ReactNode {
  const { itemId, branchId } = route.params;
  const role = useRole();
  const item = useCompany(view => view.item(itemId));
  const branchName = useCompany(view => view.branch(branchId)?.name);
  const shelfIds = useCompany(view => shelfIdsOf(view, itemId, branchId), shallowEqual);
  const [opened] = useState(item?.minimums[branchId] ?? null);
  const [text, setText] = useState(opened === null ? '' : formatQuantity(opened));

  const subtitle = joinDetails(item?.name, branchName);
  if (!can(role, 'editItems')) {
    return (
      <Sheet title="Minimum" subtitle={subtitle} error={explainForbidden(role, 'editItems')} />
    );
  }
  const typed = readTypedQuantity(text);
  const minimum = typed.valid ? typed.quantity : null;
  const problem = typed.valid || text.trim() === '' ? undefined : typed.cause;
  const save = async (): Promise<void> => {
    if (minimum === opened) return;
    const payload = { id: itemId, branchId, minimum };
    await savedOrThrow(
      device.company.save([{ id: device.newId(), kind: 'item.setMinimum', payload }]),
    );
    haptics.success();
    announce('Saved the minimum');
  };
  return (
    <Sheet
      title="Minimum"
      subtitle={subtitle}
      dirty={minimum !== opened}
      canSave={!problem}
      onSave={save}
    >
      <QuantityStepper autoFocus label="Minimum" placeholder="–" value={text} onChange={setText} />
      <SavePreview problem={problem}>{effectOf(minimum)}</SavePreview>
      {shelfIds.length === 1 && <ShelfRow itemId={itemId} zoneId={shelfIds[0]!} />}
    </Sheet>
  );
}
