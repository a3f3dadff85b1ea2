import { mdiAlertOutline } from '@mdi/js';
import { type ComponentProps, type ReactElement, useId } from 'react';

import { Icon } from './Icon';

interface Labelling {
  label: string;
  hint?: string;
  error?: string;
}

type Control = (attributes: ComponentProps<'input'> & ComponentProps<'select'>) => ReactElement;

function Field({ label, hint, error, children }: Labelling & { children: Control }): ReactElement {
  const id = useId();
  const noteId = error || hint ? `${id}-note` : undefined;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': noteId })}
      {error ? (
        <p id={noteId} role="alert" className="field-error">
          <Icon path={mdiAlertOutline} />
          {error}
        </p>
      ) : (
        hint && <small id={noteId}>{hint}</small>
      )}
    </div>
  );
}

export function TextField(props: Labelling & ComponentProps<'input'>): ReactElement {
  const { label, hint, error, ...input } = props;
  return <Field {...{ label, hint, error }}>{linked => <input {...linked} {...input} />}</Field>;
}

export function SelectField(props: Labelling & ComponentProps<'select'>): ReactElement {
  const { label, hint, error, ...select } = props;
  return <Field {...{ label, hint, error }}>{linked => <select {...linked} {...select} />}</Field>;
}
