export const ROLES = ['owner', 'admin', 'manager', 'staff', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

const PERMISSIONS = {
  moveStock: { leastRole: 'staff', deed: 'change stock' },
  editItems: { leastRole: 'manager', deed: 'edit items' },
  editZones: { leastRole: 'manager', deed: 'edit zones' },
  importFiles: { leastRole: 'manager', deed: 'import files' },
  seeRejections: { leastRole: 'manager', deed: 'see everyone’s rejected changes' },
  editBranches: { leastRole: 'admin', deed: 'edit branches' },
  manageMembers: { leastRole: 'admin', deed: 'manage members' },
  editCompany: { leastRole: 'admin', deed: 'change the company’s settings' },
  manageOwners: { leastRole: 'owner', deed: 'make, change or remove an owner' },
  deleteCompany: { leastRole: 'owner', deed: 'delete the company' },
} as const satisfies Record<string, { leastRole: Role; deed: string }>;
export type Permission = keyof typeof PERMISSIONS;

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Admin',
  manager: 'Manager',
  staff: 'Staff',
  viewer: 'Viewer',
};

export function can(role: Role, permission: Permission): boolean {
  return ROLES.indexOf(role) <= ROLES.indexOf(PERMISSIONS[permission].leastRole);
}

export function explainForbidden(role: Role, permission: Permission): string {
  const { leastRole, deed } = PERMISSIONS[permission];
  return `Your role (${role}) cannot ${deed}. That needs the ${leastRole} role.`;
}

/** Whether `actor` may give, change or take away `role`. */
export function canManageRole(actor: Role, role: Role): boolean {
  return can(actor, role === 'owner' ? 'manageOwners' : 'manageMembers');
}

export const LAST_OWNER_MESSAGE =
  'A company needs at least one owner. Make another member an owner first.';
export const NOT_A_MEMBER_MESSAGE = 'You are not a member of this company.';
