import type { UnsentLine } from '@mbi/sync';

import { Row, type Section, section } from '@/components';

import { dateAndTime } from '../activity/times';
import { joinDetails } from '../records/wording';
import { quoted } from './wording';

/** Work that this user can no longer send, in full, so that a colleague can enter it. */
export function unsentSection(
  lines: readonly UnsentLine[],
  header: string,
  footer: string,
): Section {
  return section({
    key: 'unsent',
    header,
    footer,
    data: lines,
    keyOf: ({ id }) => id,
    renderRow: ({ title, detail, note, at }) => (
      <Row title={title} detail={joinDetails(at && dateAndTime(at), detail, quoted(note))} />
    ),
  });
}
