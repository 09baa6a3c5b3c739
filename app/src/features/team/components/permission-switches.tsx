import {
  canGrant,
  getPresetGrant,
  hasFullInboxScope,
  PERMISSIONS,
  restrictInboxGrant,
  type Grant,
  type Permission,
} from '@tafaddal/domain';
import { inboxScopeSchema } from '@tafaddal/domain/schemas';
import { Fragment, type ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember, useProject } from '@/infrastructure/session/session.hook';
import { ChannelPicker } from './channel-picker';
import { PERMISSION_ICONS } from './permission-icons';
import { useStyles } from './permission-switches.styles';

interface GrantControlProps {
  grant: Grant;
  onChange: (grant: Grant) => void;
}

function InboxScopePicker({ grant, onChange }: GrantControlProps): ReactNode {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const canGrantAll = hasFullInboxScope(useMember());
  return (
    <Column style={styles.scope}>
      <ChipRow wrap label={t('form.scope')}>
        {inboxScopeSchema.options.map((inboxScope) => (
          <Chip
            key={inboxScope}
            label={t(`scopes.${inboxScope}`)}
            isSelected={inboxScope === grant.inboxScope}
            disabled={inboxScope === 'all' && !canGrantAll}
            onPress={() => onChange({ ...grant, inboxScope })}
          />
        ))}
      </ChipRow>
      {!canGrantAll && (
        <Text variant="secondary" color="textMuted">
          {t('form.scopeNotHeld')}
        </Text>
      )}
      <ChannelPicker grant={grant} onChange={onChange} />
    </Column>
  );
}

export function PermissionSwitches({
  grant,
  initialPermissions,
  onChange,
}: GrantControlProps & { initialPermissions: Permission[] }): ReactNode {
  const { t } = useTranslation('team');
  const grantor = useMember();
  // A permission of the other project type has a switch only if it is held, so that no access is hidden.
  const offeredPermissions = [...getPresetGrant('manager', useProject().type).permissions, ...initialPermissions];

  function getDisabledReason(permission: Permission): string | undefined {
    if (canGrant(grantor, restrictInboxGrant(grantor, { ...grant, permissions: [permission] }))) return undefined;
    return permission === 'team' ? t('form.ownerOnly') : t('form.notHeld');
  }

  function setPermission(changed: Permission, isGranted: boolean): void {
    const permissions = PERMISSIONS.filter((permission) =>
      permission === changed ? isGranted : grant.permissions.includes(permission),
    );
    onChange(restrictInboxGrant(grantor, { ...grant, permissions }));
  }

  return PERMISSIONS.filter((permission) => offeredPermissions.includes(permission)).map((permission) => (
    <Fragment key={permission}>
      <SwitchRow
        icon={PERMISSION_ICONS[permission]}
        label={t(`permissions.${permission}.label`)}
        description={t(`permissions.${permission}.description`)}
        disabledReason={getDisabledReason(permission)}
        value={grant.permissions.includes(permission)}
        onValueChange={(isGranted) => setPermission(permission, isGranted)}
      />
      {permission === 'inbox' && grant.permissions.includes('inbox') && (
        <InboxScopePicker grant={grant} onChange={onChange} />
      )}
      <Divider />
    </Fragment>
  ));
}
