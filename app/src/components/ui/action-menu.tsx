import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { MenuPanel } from './menu-panel';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** `onPress` replaces the menu with a further step, so `onClose` is not called. */
  hasNextStep?: boolean;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  /** Also called before the selected action's `onPress`. */
  onClose: () => void;
}

/** Open while mounted. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactNode {
  return (
    <MenuPanel title={title} onClose={onClose}>
      {actions.map(({ label, icon, onPress, description, isDestructive, disabled, hasNextStep }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? 'danger' : 'text'}
          subtitle={description}
          leading={<Icon name={icon} size={22} color={isDestructive ? 'danger' : 'textMuted'} />}
          hasDivider={false}
          disabled={disabled}
          onPress={() => {
            if (!hasNextStep) onClose();
            onPress();
          }}
        />
      ))}
    </MenuPanel>
  );
}
