import { labelLinkOf, type LabelPage } from '@mbi/domain';
import { QRCodeSVG } from 'qrcode.react';
import { memo, type ReactElement } from 'react';

import { labelsPerSheet, type Sheet } from './sheets';

interface Props {
  labels: LabelPage['labels'];
  sheet: Sheet;
  /** Labels that are already gone from the first sheet. */
  used: number;
}

function cssOf({ paper, label, columns, rows, gap }: Sheet): string {
  return `
    @page { size: ${paper.width}mm ${paper.height}mm; margin: 0; }
    .label-sheet {
      width: ${paper.width}mm;
      height: ${paper.height}mm;
      grid-template: repeat(${rows}, ${label.height}mm) / repeat(${columns}, ${label.width}mm);
      column-gap: ${gap}mm;
      --label-height: ${label.height}mm;
    }`;
}

// Working out a code takes a millisecond or two, and a page holds hundreds.
const QrCode = memo(QRCodeSVG);

/** The sheets at their true size, which are all that the page prints. */
export function LabelSheets({ labels, sheet, used }: Props): ReactElement {
  const places = [...Array<null>(used).fill(null), ...labels];
  const perSheet = labelsPerSheet(sheet);
  const sheets = Array.from({ length: Math.ceil(places.length / perSheet) }, (_, number) =>
    places.slice(number * perSheet, (number + 1) * perSheet),
  );
  return (
    <section className="label-sheets" aria-label="Sheets" tabIndex={0}>
      <style>{cssOf(sheet)}</style>
      {sheets.map((onSheet, number) => (
        <div key={number} className="label-sheet">
          {onSheet.map((label, place) =>
            label ? (
              <div key={label.id} className={`label ${label.kind}`}>
                <QrCode value={labelLinkOf(location.origin, label)} level="M" aria-hidden />
                <div>
                  <strong className="label-name" dir="auto">
                    {label.name}
                  </strong>
                  <strong className="label-place">{label.place}</strong>
                  <span className="label-caption">{label.caption}</span>
                </div>
              </div>
            ) : (
              <div key={place} />
            ),
          )}
        </div>
      ))}
    </section>
  );
}
