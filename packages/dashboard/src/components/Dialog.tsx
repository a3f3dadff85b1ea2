import { type ReactElement, type ReactNode, useEffect, useId, useRef } from 'react';

interface Props {
  title: string;
  lead?: string;
  onClose(): void;
  /** `close` also gives the focus back to what opened the dialog. */
  children(close: () => void): ReactNode;
}

/** Open while it is mounted. */
export function Dialog({ title, lead, onClose, children }: Props): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialog.current?.showModal(), []);
  return (
    <dialog ref={dialog} className="stack" aria-labelledby={titleId} onClose={onClose}>
      <header>
        <h2 id={titleId}>{title}</h2>
        {lead && <p className="muted">{lead}</p>}
      </header>
      {children(() => dialog.current?.close())}
    </dialog>
  );
}
