import { formatQuantity, readTypedQuantity } from '@mbi/domain';
import type { ReportRow } from '@mbi/domain/src/reports';
import { type ReactElement, type SubmitEvent, useState } from 'react';

import { useCompany } from '../company/useCompany';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { SelectField, TextField } from '../components/Field';
import { Problem } from '../components/States';
import { useTransfer } from './useTransfer';

interface Props {
  suggestion: ReportRow;
  onDone(message: string): void;
  onClose(): void;
}

function readQuantity(text: string, available: number): { quantity: number; error?: string } {
  const typed = readTypedQuantity(text);
  if (!typed.valid) return { quantity: 0, error: typed.cause };
  if (typed.quantity === 0) return { quantity: 0, error: 'Transfer at least 1' };
  if (typed.quantity <= available) return typed;
  return { quantity: 0, error: `${formatQuantity(available)} available` };
}

function Effect(props: {
  place: string;
  within: string;
  before: number;
  delta: number;
}): ReactElement {
  return (
    <div>
      <dt>{props.place}</dt>
      <dd>
        {formatQuantity(props.before)} → {formatQuantity(props.before + props.delta)} in the{' '}
        {props.within}
      </dd>
    </div>
  );
}

export function TransferDialog({ suggestion, onDone, onClose }: Props): ReactElement {
  const { name, unit, from, available = 0, held = 0 } = suggestion;
  const [text, setText] = useState(String(suggestion.quantity));
  const { quantity, error } = readQuantity(text, available);
  const { zones } = useCompany();
  const [toZoneId, setToZoneId] = useState(suggestion.toZoneId ?? '');
  // Without a shelf of the item's own there, the suggestion names only the branch.
  const choices = suggestion.toZoneId
    ? []
    : zones.filter(zone => zone.branchId === suggestion.toBranchId && !zone.archived);
  const to = [suggestion.to, choices.find(({ id }) => id === toZoneId)?.name]
    .filter(Boolean)
    .join(' › ');
  const transfer = useTransfer(suggestion);
  const rejection = transfer.data?.status === 'rejected' ? transfer.data.reason : null;

  function submit(event: SubmitEvent, close: () => void): void {
    event.preventDefault();
    transfer.mutate(
      { quantity, toZoneId },
      {
        onSuccess({ status }) {
          if (status !== 'applied') return;
          onDone(`Transferred ${formatQuantity(quantity)} ${name} from ${from} to ${to}.`);
          close();
        },
      },
    );
  }

  return (
    <Dialog title="Transfer" lead={name ?? ''} onClose={onClose}>
      {close => (
        <form className="stack" noValidate onSubmit={event => submit(event, close)}>
          <TextField
            label={`Quantity (${unit})`}
            inputMode="numeric"
            value={text}
            error={error}
            // What was sent may have been applied, so a second try sends the same.
            readOnly={!transfer.isIdle}
            onChange={({ target }) => setText(target.value)}
          />
          {!suggestion.toZoneId && (
            <SelectField
              label={`Zone in ${suggestion.to}`}
              value={toZoneId}
              disabled={!transfer.isIdle}
              onChange={({ target }) => setToZoneId(target.value)}
            >
              <option value="">Choose a zone</option>
              {choices.map(({ id, name: place }) => (
                <option key={id} value={id}>
                  {place}
                </option>
              ))}
            </SelectField>
          )}
          <dl className="formulas">
            <Effect place={`From ${from}`} within="zone" before={available} delta={-quantity} />
            <Effect place={`To ${to}`} within="branch" before={held} delta={quantity} />
          </dl>
          {rejection && <Problem>Rejected: {rejection}. Nothing was moved.</Problem>}
          {transfer.error && (
            <Problem>
              {transfer.error.message} Sending it again never moves the stock twice.
            </Problem>
          )}
          <div className="actions">
            <Button onClick={close}>{transfer.isIdle ? 'Cancel' : 'Close'}</Button>
            {!rejection && (
              <Button
                type="submit"
                variant="primary"
                disabled={Boolean(error) || !toZoneId || transfer.isPending}
              >
                {transfer.error ? 'Send again' : 'Transfer'}
              </Button>
            )}
          </div>
        </form>
      )}
    </Dialog>
  );
}
