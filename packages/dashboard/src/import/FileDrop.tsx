import { formatQuantity } from '@mbi/domain';
import { IMPORT_LIMITS } from '@mbi/domain/src/imports';
import { mdiFileUploadOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';

import { Icon } from '../components/Icon';

/** The browser's own file input covers the card, so it takes clicks, keys and dropped files. */
export function FileDrop({ onChoose }: { onChoose(file: File): void }): ReactElement {
  const [isHovered, setHovered] = useState(false);
  return (
    <div className="card empty file-drop" data-hovered={isHovered}>
      <Icon path={mdiFileUploadOutline} />
      <h2>Drop a CSV or XLSX file here</h2>
      <p className="muted">
        Up to {formatQuantity(IMPORT_LIMITS.rows)} rows and {IMPORT_LIMITS.megabytes} MB. Nothing
        changes until you have seen a preview.
      </p>
      <span className="button primary" aria-hidden>
        Choose a file
      </span>
      <input
        type="file"
        aria-label="Choose a file"
        accept=".csv,.tsv,.txt,.xlsx"
        onDragEnter={() => setHovered(true)}
        onDragLeave={() => setHovered(false)}
        onDrop={() => setHovered(false)}
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) onChoose(file);
          // Otherwise the same file, once mended, could not be chosen again.
          target.value = '';
        }}
      />
    </div>
  );
}
