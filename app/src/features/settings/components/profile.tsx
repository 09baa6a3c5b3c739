import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { NotificationsSection } from '@/features/alerts/components/notifications-section';
import { PrivacyPolicyLink } from '@/features/auth/components/privacy-policy-link';
import { MemberConsentSection } from '@/features/consent/components/member-consent-section';
import { LeaveProjectSection } from '@/features/team/components/leave-project-section';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCurrentUser, useHasAccess, useOptionalProject } from '@/infrastructure/session/session.hook';
import { AccountSection } from './account-section';
import { DisplayNameSheet } from './display-name-sheet';
import { DisplaySections } from './display-sections';
import { LicensesLink } from './licenses-link';

function MemberSections(): ReactNode {
  const receivesNotifications = useHasAccess('inbox');
  return (
    <>
      {receivesNotifications && <NotificationsSection />}
      <MemberConsentSection />
      <LeaveProjectSection />
    </>
  );
}

export function Profile({ onBack }: { onBack?: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'navigation']);
  const user = useCurrentUser();
  const project = useOptionalProject();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <Screen header={<ScreenHeader title={t('navigation:titles.Profile')} onBack={onBack} />}>
      <RowGroup>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          lineCount={4}
          leading={<Avatar name={user.displayName} seed={user.id} size={52} />}
          actions={
            <Button
              variant="text"
              size="compact"
              label={t('common:actions.edit')}
              accessibilityLabel={t('editName')}
              onPress={() => setIsEditingName(true)}
            />
          }
        />
      </RowGroup>
      <DisplaySections />
      {project && <MemberSections />}
      <AccountSection />
      <PrivacyPolicyLink />
      <LicensesLink />
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
