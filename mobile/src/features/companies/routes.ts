import { route } from '@/navigation';

import { DeleteCompanyEditor, NewCompanyEditor, RenameCompanyEditor } from './CompanyEditors';
import { CompanyPicker } from './CompanyPicker';

declare module '@/navigation/routes' {
  interface RouteParams {
    SwitchCompany: undefined;
    NewCompany: undefined;
    RenameCompany: undefined;
    DeleteCompany: undefined;
  }
}

const presentation = 'modal';

export const newCompanyRoute = route('NewCompany', NewCompanyEditor, {
  title: 'New company',
  path: 'new-company',
  presentation,
});

export const companyRoutes = [
  newCompanyRoute,
  route('SwitchCompany', CompanyPicker, {
    title: 'Companies',
    path: 'switch-company',
    presentation,
  }),
  route('RenameCompany', RenameCompanyEditor, {
    title: 'Rename company',
    path: 'rename-company',
    over: 'settings',
    presentation,
  }),
  route('DeleteCompany', DeleteCompanyEditor, {
    title: 'Delete company',
    path: 'delete-company',
    over: 'settings',
    presentation,
  }),
];
