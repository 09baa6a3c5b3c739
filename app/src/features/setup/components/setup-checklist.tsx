import { useEffect, type ReactNode } from 'react';
import { Column } from '@/components/ui/stack';
import { useProject } from '@/infrastructure/session/session.hook';
import { useSetupSteps } from '../hooks/setup-steps.hook';
import { useSetupStore } from '../services/setup.store';
import { useStyles } from './setup-checklist.styles';
import { SetupStepList } from './setup-step-list';

/** Part of the owner's empty Inbox until the first message arrives. `SetupNotice` then continues it. */
export function SetupChecklist(): ReactNode {
  const styles = useStyles();
  const { id } = useProject();
  const steps = useSetupSteps();
  useEffect(() => void useSetupStore.setState((states) => ({ [id]: states[id] ?? 'open' })), [id]);
  return (
    steps && (
      <Column style={styles.checklist}>
        <SetupStepList steps={steps} />
      </Column>
    )
  );
}
