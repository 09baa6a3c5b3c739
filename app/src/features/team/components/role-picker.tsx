import {
  canGrant,
  findRolePreset,
  getPresetGrant,
  restrictInboxGrant,
  ROLE_PRESETS,
  type Grant,
  type RolePreset,
} from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember, useProject } from '@/infrastructure/session/session.hook';
import { getPresetName } from '../services/role-name';

export function RolePicker({ grant, onChange }: { grant: Grant; onChange: (grant: Grant) => void }): ReactNode {
  const { t } = useTranslation('team');
  const grantor = useMember();
  const projectType = useProject().type;
  const [isCustomSelected, setIsCustomSelected] = useState(false);
  const selectedPreset = isCustomSelected ? undefined : findRolePreset(grant.permissions, projectType);

  function getOfferedGrant(preset: RolePreset): Grant {
    return restrictInboxGrant(grantor, { ...getPresetGrant(preset, projectType), channelIds: grant.channelIds });
  }

  function selectPreset(preset: RolePreset): void {
    setIsCustomSelected(false);
    onChange(getOfferedGrant(preset));
  }

  return (
    <Field label={t('form.role')}>
      <ChipRow wrap label={t('form.role')}>
        {ROLE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`roles.${getPresetName(preset, projectType)}`)}
            isSelected={preset === selectedPreset}
            disabled={!canGrant(grantor, getOfferedGrant(preset))}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip label={t('roles.custom')} isSelected={!selectedPreset} onPress={() => setIsCustomSelected(true)} />
      </ChipRow>
    </Field>
  );
}
