import type { OperationError } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useAiDisclosure } from '../hooks/ai-consent.hook';
import { useStyles } from './consent-form.styles';
import { DisclosureCards, type ConsentScope } from './disclosure-cards';

interface ConsentFormProps {
  scope: ConsentScope;
  header?: ReactNode;
  onApproved?: () => void;
  onDecline: () => void;
}

export function ConsentForm({ scope, header, onApproved, onDecline }: ConsentFormProps): ReactNode {
  const { t } = useTranslation('consent');
  const styles = useStyles();
  const disclosureQuery = useAiDisclosure();
  const disclosureId = disclosureQuery.data?.disclosureId;
  const approval = useOperation(scope === 'project' ? 'grantAiConsent' : 'setMemberAiConsent', {
    onError: ({ reason }: OperationError) => reason === 'ai_disclosure_outdated' && disclosureQuery.refetch(),
  });

  return (
    <Screen
      width={header ? 'content' : 'form'}
      header={header}
      footerNotice={approval.error && <Notice tone="danger" message={getErrorMessage(approval.error)} />}
      footer={
        <>
          <Button
            label={t('form.approve')}
            disabled={!disclosureId}
            isLoading={approval.isPending}
            onPress={() => disclosureId && approval.mutate({ disclosureId }, { onSuccess: onApproved })}
            style={styles.choice}
          />
          <Button
            label={t('form.decline')}
            variant="secondary"
            disabled={approval.isPending}
            onPress={onDecline}
            style={styles.choice}
          />
        </>
      }
    >
      <View style={[styles.introduction, !header && styles.withoutHeader]}>
        {!header && <IconTile icon="sparkles" tone="assistant" size={56} />}
        <Text role="heading" aria-level={header ? 2 : 1} variant={header ? 'heading' : 'display'}>
          {t('form.title')}
        </Text>
        <Text color="textMuted">{t(`form.${scope}`)}</Text>
      </View>
      <QueryState query={disclosureQuery}>
        {(disclosure) => <DisclosureCards disclosure={disclosure} scope={scope} />}
      </QueryState>
    </Screen>
  );
}
