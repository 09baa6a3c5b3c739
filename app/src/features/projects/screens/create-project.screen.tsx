import { findRegion } from '@tafaddal/domain';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { FormError } from '@/components/form/form-error';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useDiscardGuard } from '@/components/ui/discard-guard.hook';
import { Section } from '@/components/ui/section';
import { OnboardingLayout } from '@/features/auth/components/onboarding-layout';
import { SignedInAccount } from '@/features/auth/components/signed-in-account';
import { InvitationNotice } from '@/features/team/components/invitation-notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useOptionalProject } from '@/infrastructure/session/session.hook';
import { useBackAction } from '@/navigation/hooks/back-action.hook';
import { useFirstProjectRedirect } from '@/navigation/hooks/first-project-redirect.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { DraftHoursSheet } from '../components/hours-sheet';
import { HoursSummary } from '../components/hours-summary';
import { ProjectTypeField } from '../components/project-type-field';
import { RegionFields } from '../components/region-fields';
import { useCreateProjectForm } from '../hooks/create-project-form.hook';

export function CreateProjectScreen({ navigation }: StackScreenProps<'CreateProject'>): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const form = useCreateProjectForm();
  const [isEditingHours, setIsEditingHours] = useState(false);
  const project = useOptionalProject();
  const goBack = useBackAction();
  useDiscardGuard(form.dirty && !form.isSubmitting);
  useFirstProjectRedirect(!form.dirty && !form.isSubmitting);

  function changeTimezone(timezone: string): void {
    void form.setValues({ ...form.values, timezone, currency: findRegion(timezone)?.currency ?? form.values.currency });
  }

  return (
    <OnboardingLayout title={t('create.title')} message={t('create.message')} onBack={goBack}>
      <InvitationNotice />
      <FormikProvider value={form}>
        <FormTextField name="name" label={t('fields.name')} autoComplete="organization" autoCapitalize="words" />
        <ProjectTypeField />
        <RegionFields onTimezoneChange={changeTimezone} />
      </FormikProvider>
      <Section
        title={t('hours.title')}
        action={{ label: t('common:actions.edit'), onPress: () => setIsEditingHours(true) }}
      >
        <Card>
          <HoursSummary hours={form.values.hours} />
        </Card>
      </Section>
      <FormError form={form} />
      <Button label={t('create.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      {!project && <SignedInAccount onOpenProfile={() => navigation.navigate('Profile')} />}
      {isEditingHours && (
        <DraftHoursSheet
          hours={form.values.hours}
          onSave={({ hours }) => form.setFieldValue('hours', hours)}
          onClose={() => setIsEditingHours(false)}
        />
      )}
    </OnboardingLayout>
  );
}
