import type { CompanySummary } from '@mbi/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { call } from '../api/client';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Problem } from '../components/States';

interface Props {
  company: CompanySummary;
  onClose(): void;
}

export function DeclineDialog({ company: { id, name }, onClose }: Props): ReactElement {
  const queryClient = useQueryClient();
  const decline = useMutation({
    mutationFn: () => call('POST', `/companies/${id}/decline`),
    // Also after a failure, since the invitation may have been withdrawn or accepted meanwhile.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['companies'] }),
  });
  return (
    <Dialog
      title={`Decline the invitation to ${name}?`}
      lead="To join later, you would need a new one."
      onClose={onClose}
    >
      {close => (
        <>
          {decline.error && <Problem>{decline.error.message}</Problem>}
          <div className="actions">
            <Button onClick={close}>Cancel</Button>
            <Button
              variant="primary"
              disabled={decline.isPending}
              onClick={() => decline.mutate(undefined, { onSuccess: close })}
            >
              Decline
            </Button>
          </div>
        </>
      )}
    </Dialog>
  );
}
