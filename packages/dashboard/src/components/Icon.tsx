import type { ReactElement } from 'react';

/** `path` is from @mdi/js, the app's icon set. An icon always stands beside its words. */
export function Icon({ path }: { path: string }): ReactElement {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}
