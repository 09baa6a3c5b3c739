import type { Project } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useEditForm, type EditField } from '@/components/form/edit-form.hook';
import type { FormController } from '@/components/form/form.hook';
import { showToast } from '@/components/ui/toast.store';
import { useOperation, type OperationVariables } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';

type EditableName = keyof Project & keyof OperationVariables<'updateProject'>;

const schema = OPERATIONS.updateProject.input.omit({ projectId: true });

interface ProjectFormOptions<Values> {
  /** Defaults to the stored values. */
  getValues?: (project: Project) => Values;
  toInput?: (values: Values) => unknown;
}

/** The form of those fields of the current project that `fields` names. */
export function useProjectForm<Name extends EditableName>(
  fields: {
    [Key in Name]: EditField<Project, Project[Key]>;
  },
  { getValues, toInput }: ProjectFormOptions<Pick<Project, NoInfer<Name>>> = {},
): FormController<Pick<Project, Name>> {
  const { t } = useTranslation('projects');
  const updateProject = useOperation('updateProject', { onSuccess: () => showToast({ message: t('settings.saved') }) });
  const names = Object.keys(fields) as Name[];
  const currentProject = useProject();
  return useEditForm({
    schema,
    record: currentProject,
    toInput,
    getValues: (project = currentProject) =>
      getValues?.(project) ?? (Object.fromEntries(names.map((name) => [name, project[name]])) as Pick<Project, Name>),
    fields,
    onSubmit: (input) => updateProject.mutateAsync(input),
  });
}
