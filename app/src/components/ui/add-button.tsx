import type { ReactNode } from 'react';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { Button, type ButtonAction } from './button';
import { IconButton } from './icon-button';

/** The primary action of a screen's header. A phone shows only the icon, which leaves the width to the title. */
export function AddButton({ label, onPress }: Pick<ButtonAction, 'label' | 'onPress'>): ReactNode {
  return useIsWideLayout() ? (
    <Button size="compact" icon="add" label={label} onPress={onPress} />
  ) : (
    <IconButton variant="primary" icon="add" label={label} onPress={onPress} />
  );
}
