import workerpool from 'workerpool';

import type { Storage } from '../database/open';
import { readStorage } from '../database/readStorage';
import { buildReport, type ReportRequest } from './build';

const tasks = {
  build: (storage: Storage, request: ReportRequest) =>
    buildReport(read => readStorage(storage, read), request),
};
export type ReportTasks = typeof tasks;

workerpool.worker(tasks);
