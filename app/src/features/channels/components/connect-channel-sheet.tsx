import { hasProvider } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMetaLoginKinds } from '../hooks/meta-login-kinds.hook';
import { ChannelFormSheet, type ChannelFormSheetProps } from './channel-form-sheet';
import { MetaLoginSheet } from './meta-login-sheet';

/** Offers Meta's login if the deployment has it for `kind`, and the form otherwise. */
export function ConnectChannelSheet({
  startsManually = false,
  ...props
}: ChannelFormSheetProps & { startsManually?: boolean }): ReactNode {
  const { kind, channel, onClose } = props;
  const { t } = useTranslation(['channels', 'common']);
  const kindsQuery = useMetaLoginKinds();
  const [isManual, setIsManual] = useState(startsManually);
  const title = t(channel ? 'form.reconnectTitle' : 'add.connect', { kind: t(`common:channelKinds.${kind}`) });

  if (isManual || !hasProvider(kind) || kindsQuery.data?.kinds.includes(kind) === false) {
    return <ChannelFormSheet {...props} title={title} />;
  }
  return kindsQuery.data ? (
    <MetaLoginSheet kind={kind} title={title} onSelectManual={() => setIsManual(true)} onClose={onClose} />
  ) : (
    <Sheet title={title} onClose={onClose} layout="fill">
      <QueryState query={kindsQuery}>{() => null}</QueryState>
    </Sheet>
  );
}
