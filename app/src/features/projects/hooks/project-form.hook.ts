import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useForm, type FormController } from '@/components/form/form.hook';
import { showToast } from '@/components/ui/toast.store';
import { useOperation, type OperationVariables } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

type ProjectChanges = OperationVariables<'updateProject'>;

const schema = OPERATIONS.updateProject.input.omit({ projectId: true });

export function useSaveProject(): (changes: ProjectChanges) => Promise<void> {
  const { t } = useTranslation('projects');
  const updateProject = useOperation('updateProject', { onSuccess: () => showToast({ message: t('settings.saved') }) });
  return (changes) => updateProject.mutateAsync(changes);
}

/** Saves only the fields of `initialValues`, so a colleague's concurrent change to another field is kept. */
export function useProjectForm<Values extends Partial<Record<keyof ProjectChanges, unknown>>>(
  initialValues: Values,
): FormController<Values> {
  return useForm({ schema, initialValues, onSubmit: useSaveProject() });
}
