import { useEffect, useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useSetupSteps } from '../hooks/setup-steps.hook';
import { useSetupStore } from '../services/setup.store';
import { SetupStepList } from './setup-step-list';

function closeSetup(projectId: string): void {
  useSetupStore.setState({ [projectId]: 'closed' });
}

export function SetupProgress(): ReactNode {
  const { t } = useTranslation('setup');
  const { id } = useProject();
  const steps = useSetupSteps();
  const [isOpen, setIsOpen] = useState(false);
  const isComplete = steps?.every(({ isDone }) => isDone);
  useEffect(() => {
    if (isComplete) closeSetup(id);
  }, [id, isComplete]);
  if (!steps || isComplete) return null;

  const progress = t('progress', { doneCount: steps.filter(({ isDone }) => isDone).length, stepCount: steps.length });
  return (
    <>
      <Notice
        variant="banner"
        tone="primary"
        icon="flag-outline"
        message={`${t('title')} · ${progress}`}
        action={{ label: t('resume'), onPress: () => setIsOpen(true) }}
        onDismiss={() => closeSetup(id)}
      />
      {isOpen && (
        <Sheet title={t('title')} subtitle={progress} onClose={() => setIsOpen(false)}>
          <SetupStepList steps={steps} />
        </Sheet>
      )}
    </>
  );
}
