import { getUrgentReply, MINUTE_MS } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import type { ButtonAction } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Paragraph } from '@/components/ui/paragraph';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { ReminderSettings } from '@/features/notices/components/reminder-settings';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess, useProject } from '@/infrastructure/session/session.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { BusinessInfoSheet } from '../components/business-info-sheet';
import { DeleteProjectSection } from '../components/delete-project-section';
import { HoursExceptionsSection } from '../components/hours-exceptions-section';
import { ProjectHoursSheet } from '../components/hours-sheet';
import { HoursSummary } from '../components/hours-summary';
import { ProjectDetailsSheet } from '../components/project-details-sheet';
import { UrgentReplySheet } from '../components/urgent-reply-sheet';
import { ValueRow } from '../components/value-row';
import { WaitThresholdSheet } from '../components/wait-threshold-sheet';
import { useRegionLabels } from '../hooks/region-labels.hook';

type SheetName = 'details' | 'businessInfo' | 'hours' | 'urgentReply' | 'waitThreshold';

export function BusinessSettingsScreen({
  navigation,
  hoursFooter,
}: StackScreenProps<'BusinessSettings'> & { hoursFooter: ReactNode }): ReactNode {
  const { t } = useTranslation(['projects', 'common', 'navigation']);
  const { formatDuration } = useFormatters();
  const { getTimezoneLabel, getCurrencyLabel } = useRegionLabels();
  const project = useProject();
  const isOwner = useHasAccess('owner');
  const urgentReply = getUrgentReply(project);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  const closeSheet = (): void => setSheetName(null);
  const getEditAction = (name: SheetName): ButtonAction => ({
    label: t('common:actions.edit'),
    onPress: () => setSheetName(name),
  });

  return (
    <Screen header={<ScreenHeader title={t('navigation:titles.BusinessSettings')} onBack={navigation.goBack} />}>
      <Section title={t('settings.details')} action={getEditAction('details')}>
        <Card>
          <ValueRow label={t('fields.name')} value={project.name} />
          <ValueRow label={t('fields.type')} value={t(`types.${project.type}`)} />
          <ValueRow label={t('fields.timezone')} value={getTimezoneLabel(project.timezone)} />
          <ValueRow label={t('fields.currency')} value={getCurrencyLabel(project.currency)} />
        </Card>
      </Section>
      <Section
        title={t('businessInfo.title')}
        description={t('businessInfo.description')}
        action={getEditAction('businessInfo')}
      >
        <Card>
          <Paragraph
            text={project.businessInfo || t('businessInfo.empty')}
            color={project.businessInfo ? 'text' : 'textMuted'}
            numberOfLines={6}
          />
        </Card>
      </Section>
      <Section title={t('hours.title')} action={getEditAction('hours')}>
        <Card>
          <HoursSummary hours={project.hours} />
        </Card>
      </Section>
      <HoursExceptionsSection />
      {hoursFooter}
      {project.type === 'clinic' && <ReminderSettings />}
      <Section
        title={t('urgentReply.title')}
        description={t('urgentReply.description')}
        action={getEditAction('urgentReply')}
      >
        <Card>
          <Paragraph text={urgentReply || t('urgentReply.empty')} color={urgentReply ? 'text' : 'textMuted'} />
        </Card>
      </Section>
      <Section
        title={t('waitThreshold.title')}
        description={t('waitThreshold.description')}
        action={getEditAction('waitThreshold')}
      >
        <Card>
          <ValueRow label={t('waitThreshold.value')} value={formatDuration(project.waitThresholdMin * MINUTE_MS)} />
        </Card>
      </Section>
      {isOwner && <DeleteProjectSection />}
      {sheetName === 'details' && <ProjectDetailsSheet onClose={closeSheet} />}
      {sheetName === 'businessInfo' && <BusinessInfoSheet onClose={closeSheet} />}
      {sheetName === 'hours' && <ProjectHoursSheet onClose={closeSheet} />}
      {sheetName === 'urgentReply' && <UrgentReplySheet onClose={closeSheet} />}
      {sheetName === 'waitThreshold' && <WaitThresholdSheet onClose={closeSheet} />}
    </Screen>
  );
}
