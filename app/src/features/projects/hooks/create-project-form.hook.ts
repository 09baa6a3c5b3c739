import { findRegion, type Project } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState } from 'react';
import { useForm, type FormController } from '@/components/form/form.hook';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getDeviceTimezone } from '@/infrastructure/i18n/device-timezone';
import { openProject } from '@/infrastructure/session/project-selection.store';
import { DEFAULT_HOURS } from '../services/weekly-hours';

type ProjectValues = Pick<Project, 'name' | 'type' | 'timezone' | 'currency' | 'hours'> & { projectId: string };

function createInitialValues(): ProjectValues {
  const timezone = getDeviceTimezone();
  const currency = findRegion(timezone)?.currency ?? 'USD';
  return { projectId: createId(), name: '', type: 'shop', timezone, currency, hours: DEFAULT_HOURS };
}

export function useCreateProjectForm(): FormController<ProjectValues> {
  const [initialValues] = useState(createInitialValues);
  const createProject = useOperation('createProject', {
    onSuccess: ({ projectId }) => openProject(projectId, 'AiConsent'),
  });
  const form = useForm({
    schema: OPERATIONS.createProject.input,
    initialValues,
    onSubmit: (input) => createProject.mutateAsync(input),
  });
  // The screen stays mounted until the new membership arrives.
  return { ...form, isSubmitting: form.isSubmitting || createProject.isSuccess };
}
