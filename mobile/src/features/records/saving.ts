import type { Operation } from '@mbi/domain';
import type { SaveResult } from '@mbi/sync';

/** The saved operations. A refusal is thrown, which is how sheets and buttons come to show it. */
export async function savedOrThrow(saving: Promise<SaveResult>): Promise<Operation[]> {
  const result = await saving;
  if (!result.saved) throw new Error(result.rejection.reason);
  return result.operations;
}
