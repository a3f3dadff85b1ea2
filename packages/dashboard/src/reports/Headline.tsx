import type { ReactElement } from 'react';

/** A report's few main figures, by their labels. */
export function Headline({ figures }: { figures: Record<string, string> }): ReactElement {
  return (
    <dl className="headline">
      {Object.entries(figures).map(([label, figure]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{figure}</dd>
        </div>
      ))}
    </dl>
  );
}
