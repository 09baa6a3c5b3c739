import { META_LOGIN_FAILURES, type MetaAccountOption } from '@tafaddal/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { LoadingState } from '@/components/ui/loading-state';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { ChannelStatusBadge } from './channel-status-badge';

interface MetaLoginResultProps {
  /** A `MetaLoginFailure` or a ticket. */
  result: string;
  onConnected: (channelId: string) => void;
  onClose: () => void;
}

/** An account that is already a channel shows its status, so that the one to add or to reconnect stands out. */
function AccountRow({ account, onPress }: { account: MetaAccountOption; onPress: () => void }): ReactNode {
  const { externalId, name, phone } = account;
  const channel = useChannels().data?.find((candidate) => candidate.externalId === externalId);
  const labels = [name, phone && isolateLtr(phone)].filter(Boolean);
  return (
    <ListRow title={labels[0] ?? externalId} subtitle={labels[1]} hasChevron onPress={onPress}>
      {channel && (
        <Row>
          <ChannelStatusBadge channel={channel} />
        </Row>
      )}
    </ListRow>
  );
}

function CompleteLoginSheet({ result: ticket, onConnected, onClose }: MetaLoginResultProps): ReactNode {
  const { t } = useTranslation(['channels', 'common']);
  const [accounts, setAccounts] = useState<MetaAccountOption[]>();
  const { mutate, isPending, error } = useOperation('completeMetaLogin', {
    onSuccess: (outcome) => (outcome.channelId ? onConnected(outcome.channelId) : setAccounts(outcome.accounts)),
  });
  useEffect(() => mutate({ ticket }), [mutate, ticket]);

  const isExpired = error?.reason === 'meta_login_expired';
  if (accounts && !isPending && !isExpired) {
    return (
      <Sheet title={t('login.resultTitle')} onClose={onClose}>
        {error && <Notice tone="danger" message={getErrorMessage(error)} />}
        <Section title={t('login.pickTitle')} description={t('login.pickDescription')}>
          <RowGroup>
            {accounts.map((account) => (
              <AccountRow
                key={account.externalId}
                account={account}
                onPress={() => mutate({ ticket, externalId: account.externalId })}
              />
            ))}
          </RowGroup>
        </Section>
      </Sheet>
    );
  }
  const needsNewLogin = isExpired || error?.reason === 'meta_login_refused';
  const action = needsNewLogin
    ? { label: t('common:actions.close'), onPress: onClose }
    : { label: t('common:actions.retry'), onPress: () => mutate({ ticket }) };
  return (
    <Sheet title={t('login.resultTitle')} onClose={onClose} layout="fill">
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('login.failedTitle')}
          message={getErrorMessage(error)}
          action={action}
        />
      ) : (
        <LoadingState />
      )}
    </Sheet>
  );
}

export function MetaLoginResult(props: MetaLoginResultProps): ReactNode {
  const { t } = useTranslation('channels', { keyPrefix: 'login' });
  const failure = META_LOGIN_FAILURES.find((candidate) => candidate === props.result);
  if (!failure) return <CompleteLoginSheet {...props} />;
  const tone = failure === 'cancelled' ? 'neutral' : 'warning';
  return <Notice tone={tone} title={t('failedTitle')} message={t(`failures.${failure}`)} onDismiss={props.onClose} />;
}
