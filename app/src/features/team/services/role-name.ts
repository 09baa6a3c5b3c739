import { findRolePreset, type Member, type Permission, type ProjectType, type RolePreset } from '@tafaddal/domain';

export type RoleName = 'owner' | 'agent' | 'sales' | 'reception' | 'manager' | 'custom';

export function getPresetName(preset: RolePreset, projectType: ProjectType): RoleName {
  if (preset !== 'operator') return preset;
  return projectType === 'shop' ? 'sales' : 'reception';
}

export function getRoleName(
  { role, permissions }: { role?: Member['role']; permissions: Permission[] },
  projectType: ProjectType,
): RoleName {
  if (role === 'owner') return 'owner';
  const preset = findRolePreset(permissions, projectType);
  return preset ? getPresetName(preset, projectType) : 'custom';
}
