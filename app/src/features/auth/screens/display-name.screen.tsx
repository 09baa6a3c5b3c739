import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { OnboardingLayout } from '../components/onboarding-layout';
import { SignedInAccount } from '../components/signed-in-account';
import { useDisplayNameForm } from '../hooks/display-name-form.hook';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const form = useDisplayNameForm();
  return (
    <OnboardingLayout title={t('displayName.title')} message={t('displayName.message')}>
      <FormikProvider value={form}>
        <FormTextField
          autoFocus
          name="displayName"
          label={t('displayName.label')}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={form.submit}
        />
      </FormikProvider>
      {form.submitError && <Notice tone="danger" message={form.submitError} />}
      <Button label={t('common:actions.continue')} isLoading={form.isSubmitting} onPress={form.submit} />
      <SignedInAccount />
    </OnboardingLayout>
  );
}
