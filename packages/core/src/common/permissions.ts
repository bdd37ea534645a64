// Who may do what: the one table that the server enforces and the app mirrors.
export const roles = ['admin', 'manager', 'safety'] as const;
export type Role = (typeof roles)[number];

const grants = {
  view: roles,
  handleEvents: roles,
  handleCompliance: roles,
  requestVideo: roles,
  /** Vehicles, devices, assignments, places and downtime. */
  manageFleet: ['admin', 'manager'],
  manageDrivers: ['admin'],
  manageUsers: ['admin'],
  /** Organization settings, base map, retention and the audit log. */
  manageOrg: ['admin'],
  /** Alert rules, alarm codes and compliance requirements. */
  manageRules: ['admin'],
  reopenEvents: ['admin'],
  /** The view log, camera blocks, originals with sound, and drivers' personal data. */
  managePrivacy: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof grants;

export function can(role: Role | null | undefined, permission: Permission): boolean {
  return grants[permission].some((granted) => granted === role);
}
