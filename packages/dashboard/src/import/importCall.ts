import {
  FILE_TOO_LARGE_MESSAGE,
  IMPORT_LIMITS,
  type ImportEvent,
  type ImportProgress,
  type ImportQuery,
  type ImportResult,
  MEGABYTE,
  PREVIEW_HEADER,
} from '@mbi/domain/src/imports';

import { request } from '../api/client';

const CUT_OFF_MESSAGE =
  'The connection was lost before the import ended. Import the file again: what is already in is not added twice.';

/** A file's bytes as they were when it was chosen, so that the import is the file previewed. */
export interface ChosenFile {
  key: number;
  name: string;
  bytes: Blob;
}

export async function readChosenFile(file: File): Promise<ChosenFile> {
  if (file.size > IMPORT_LIMITS.megabytes * MEGABYTE) throw new Error(FILE_TOO_LARGE_MESSAGE);
  return { key: Date.now(), name: file.name, bytes: new Blob([await file.arrayBuffer()]) };
}

function post(
  companyId: string,
  file: ChosenFile,
  query: ImportQuery,
  signal?: AbortSignal,
): Promise<Response> {
  const search = new URLSearchParams({ filename: file.name });
  for (const [key, value] of Object.entries(query)) {
    if (value) search.set(key, typeof value === 'object' ? JSON.stringify(value) : String(value));
  }
  const init = { method: 'POST', body: file.bytes, signal };
  return request(`/companies/${companyId}/imports?${search}`, init);
}

export interface Preview {
  result: ImportResult;
  /** Makes an import change only what this preview showed. */
  previewed?: string;
}

export async function previewImport(
  companyId: string,
  file: ChosenFile,
  query: ImportQuery,
  signal: AbortSignal,
): Promise<Preview> {
  const response = await post(companyId, file, { ...query, preview: true }, signal);
  return {
    result: await response.json(),
    previewed: response.headers.get(PREVIEW_HEADER) ?? undefined,
  };
}

async function* eventsOf({ body }: Response): AsyncGenerator<ImportEvent> {
  const reader = body?.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';
  while (reader) {
    const { value } = await reader.read().catch(() => ({ value: undefined }));
    if (value === undefined) return;
    const [first = '', ...later] = value.split('\n');
    unfinished += first;
    for (const line of later) {
      yield JSON.parse(unfinished);
      unfinished = line;
    }
  }
}

export async function runImport(
  companyId: string,
  file: ChosenFile,
  query: ImportQuery,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  for await (const event of eventsOf(await post(companyId, file, { ...query, progress: true }))) {
    if ('result' in event) return event.result;
    if ('error' in event) throw new Error(event.error.message);
    onProgress(event.progress);
  }
  throw new Error(CUT_OFF_MESSAGE);
}
