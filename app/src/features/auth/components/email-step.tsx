import { OPERATIONS } from '@tafaddal/domain/schemas';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useLocale } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { OnboardingLayout } from './onboarding-layout';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const locale = useLocale();
  const isWideLayout = useIsWideLayout();
  const requestCode = useOperation('requestCode');
  const form = useForm({
    schema: OPERATIONS.requestCode.input,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode.mutateAsync({ email, locale });
      onCodeSent(email);
    },
  });

  return (
    <OnboardingLayout title={t('email.title')} message={t('email.message')}>
      <FormikProvider value={form}>
        <FormTextField
          name="email"
          kind="email"
          label={t('email.label')}
          autoFocus={isWideLayout}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      </FormikProvider>
      {form.submitError && <Notice tone="danger" message={form.submitError} />}
      <Button
        label={form.submitError ? t('common:actions.retry') : t('email.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <Text variant="secondary" color="textMuted" align="center">
        {t('email.newUserHint')}
      </Text>
    </OnboardingLayout>
  );
}
