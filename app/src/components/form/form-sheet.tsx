import { FormikProvider } from 'formik';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Button } from '../ui/button';
import { confirmDiscard } from '../ui/confirmation.store';
import { Sheet, type SheetProps } from '../ui/sheet';
import { ConflictDetails } from './conflict-details';
import { FormError } from './form-error';
import type { FormController } from './form.hook';

interface FormSheetProps<Values> extends Pick<SheetProps, 'title' | 'subtitle' | 'headerActions' | 'onClose'> {
  form: FormController<Values>;
  submitLabel?: string;
  isDestructive?: boolean;
  /** False when a further step follows the submission. */
  closesOnSuccess?: boolean;
  /** Fixed above the buttons, such as an order's total. */
  summary?: ReactNode;
  /** Replaces Cancel with “Save and add another”, and runs after that has saved. */
  onAddAnother?: () => void;
}

export function FormSheet<Values>({
  form,
  submitLabel,
  isDestructive,
  closesOnSuccess = true,
  summary,
  onAddAnother,
  onClose,
  children,
  ...sheetProps
}: PropsWithChildren<FormSheetProps<Values>>): ReactNode {
  const { t } = useTranslation();

  async function submitForm(): Promise<boolean> {
    const isSaved = await form.submit();
    if (isSaved && closesOnSuccess) onClose();
    return isSaved;
  }

  // Closing during a submission would hide its failure and lose the input.
  function closeIfIdle(): void {
    if (!form.isSubmitting) onClose();
  }

  const isDirty = form.dirty && !form.isSubmitting;

  async function cancelForm(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) closeIfIdle();
  }

  const sheetForm: FormController<Values> = { ...form, submit: submitForm };
  return (
    <FormikProvider value={sheetForm}>
      <Sheet
        {...sheetProps}
        isDirty={isDirty}
        onClose={closeIfIdle}
        footerNotice={
          <>
            {summary}
            <FormError form={form} />
          </>
        }
        footer={
          <>
            <Button
              flex
              label={form.conflict ? t(`conflict.${form.conflict.kind}.submit`) : (submitLabel ?? t('actions.save'))}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={form.isSubmitting}
              onPress={submitForm}
            />
            <Button
              label={t(onAddAnother ? 'actions.saveAndAddAnother' : 'actions.cancel')}
              variant="secondary"
              disabled={form.isSubmitting}
              onPress={onAddAnother ? async () => (await form.submit()) && onAddAnother() : cancelForm}
            />
          </>
        }
      >
        {form.conflict?.changes.map((change) => (
          <ConflictDetails key={change.name} change={change} />
        ))}
        {children}
      </Sheet>
    </FormikProvider>
  );
}
