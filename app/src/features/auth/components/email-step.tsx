import { OPERATIONS } from '@tafaddal/domain/schemas';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useCodeRequest } from '../hooks/code-sign-in.hook';
import { BrandCard } from './brand-panel';
import { OnboardingLayout } from './onboarding-layout';
import { PrivacyPolicyLink } from './privacy-policy-link';

export function EmailStep({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const isWideLayout = useIsWideLayout();
  const requestCode = useCodeRequest();
  const form = useForm({
    schema: OPERATIONS.requestCode.input,
    initialValues: { email: initialEmail },
    onSubmit: ({ email }) => requestCode.mutateAsync(email),
  });

  return (
    <OnboardingLayout
      title={t('email.title')}
      message={t('email.message')}
      introduction={!isWideLayout && <BrandCard />}
    >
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
      <PrivacyPolicyLink />
    </OnboardingLayout>
  );
}
