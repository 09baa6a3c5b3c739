import type { ReactNode } from 'react';

export function ProjectSwitcher(_props: { onClose: () => void }): ReactNode {
  return null;
}
