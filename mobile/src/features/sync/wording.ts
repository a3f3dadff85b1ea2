import { formatQuantity, type Rejection } from '@mbi/domain';
import type { PendingOp } from '@mbi/sync';

export const countOfChanges = (count: number): string =>
  `${formatQuantity(count)} ${count === 1 ? 'change' : 'changes'}`;

const sentences = (parts: (string | undefined)[]): string =>
  parts.flatMap(part => (part ? part.replace(/\.?$/, '.') : [])).join(' ');

export const explainRejection = (rejection: Rejection | null): string =>
  sentences([rejection?.reason, rejection?.hint]);

/** "Depot › A → Shop › B. Only 0 available." */
export const whereAndWhy = ({ description, rejection }: PendingOp): string =>
  sentences([description.detail, explainRejection(rejection)]);
