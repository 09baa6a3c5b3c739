import { EditConflictError, findRegion, isolateText, type Project } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState } from 'react';
import { useForm, type FormController } from '@/components/form/form.hook';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getDeviceTimezone } from '@/infrastructure/i18n/device-timezone';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { openProject } from '@/infrastructure/session/project-selection.store';
import { DEFAULT_HOURS } from '../services/weekly-hours';

type ProjectValues = Pick<Project, 'name' | 'type' | 'timezone' | 'currency' | 'hours'>;

function createInitialValues(): ProjectValues {
  const timezone = getDeviceTimezone();
  const currency = findRegion(timezone)?.currency ?? 'USD';
  return { name: '', type: 'shop', timezone, currency, hours: DEFAULT_HOURS };
}

export function useCreateProjectForm(): FormController<ProjectValues> {
  const { t } = useTranslation('projects');
  const [initialValues] = useState(createInitialValues);
  const [projectId, setProjectId] = useState(createId);
  const [isCreated, setIsCreated] = useState(false);

  function openCreatedProject(): void {
    setIsCreated(true);
    openProject(projectId, 'AiConsent');
  }

  const createProject = useOperation('createProject', { onSuccess: openCreatedProject });
  const form = useForm({
    schema: OPERATIONS.createProject.input,
    initialValues,
    onSubmit: (input) => createProject.mutateAsync({ ...input, projectId }).catch(offerExistingProject),
  });

  /** A conflict means that a submission whose response was lost created the project, with other values. */
  async function offerExistingProject(error: unknown): Promise<boolean> {
    if (!(error instanceof EditConflictError)) throw error;
    const isConfirmed = await requestConfirmation({
      title: t('alreadyCreated.title', { name: isolateText(String(error.storedFields?.values.name)) }),
      message: t('alreadyCreated.message'),
      confirmLabel: t('alreadyCreated.open'),
      cancelLabel: t('alreadyCreated.back'),
    });
    if (isConfirmed) openCreatedProject();
    else setProjectId(createId());
    return isConfirmed;
  }

  // The screen stays mounted until the new membership arrives.
  return { ...form, isSubmitting: form.isSubmitting || isCreated };
}
