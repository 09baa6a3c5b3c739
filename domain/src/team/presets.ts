import type { ProjectType } from '../projects/project';
import type { Grant, Permission } from './member';

/** `operator` is shown as Sales in a shop and as Reception in a clinic. */
export const ROLE_PRESETS = ['agent', 'operator', 'manager'] as const;
export type RolePreset = (typeof ROLE_PRESETS)[number];

export function getRecordsPermission(projectType: ProjectType): Permission {
  return projectType === 'shop' ? 'orders' : 'appointments';
}

export function getPresetGrant(preset: RolePreset, projectType: ProjectType): Grant {
  const recordsPermission = getRecordsPermission(projectType);
  const grants: Record<RolePreset, Grant> = {
    agent: { permissions: ['inbox'], inboxScope: 'assigned' },
    operator: { permissions: ['inbox', recordsPermission], inboxScope: 'all' },
    manager: { permissions: ['inbox', recordsPermission, 'analytics', 'settings', 'team'], inboxScope: 'all' },
  };
  return grants[preset];
}

/** The preset that has exactly `permissions`, with either inbox scope. */
export function findRolePreset(permissions: Permission[], projectType: ProjectType): RolePreset | undefined {
  return ROLE_PRESETS.find((preset) => {
    const expected = getPresetGrant(preset, projectType).permissions;
    return expected.length === permissions.length && expected.every((permission) => permissions.includes(permission));
  });
}
