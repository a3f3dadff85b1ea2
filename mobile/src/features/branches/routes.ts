import { route } from '@/navigation';

import type { EditorOutcome } from '../records/kinds';
import { BranchEditor } from './BranchEditor';
import { BranchScreen } from './BranchScreen';
import { HomeScreen } from './HomeScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Branches: undefined;
    Branch: { branchId: string };
    BranchEditor: { branchId?: string };
  }
  interface RouteAnswers {
    BranchEditor: EditorOutcome;
  }
}

export const branchRoutes = [
  route('Branches', HomeScreen, { title: 'Branches' }),
  route('Branch', BranchScreen, { title: 'Branch', path: 'branch/:branchId' }),
  route('BranchEditor', BranchEditor, {
    title: 'Branch',
    path: 'edit-branch',
    over: 'branches/branch/:branchId',
    presentation: 'modal',
  }),
];
