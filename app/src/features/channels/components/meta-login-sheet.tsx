import { useNavigation } from '@react-navigation/native';
import type { MetaChannelKind } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { openMetaDialog } from '../services/meta-dialog';
import { SetupStep } from './setup-step';

interface MetaLoginSheetProps {
  kind: MetaChannelKind;
  title: string;
  onSelectManual: () => void;
  onClose: () => void;
}

export function MetaLoginSheet({ kind, title, onSelectManual, onClose }: MetaLoginSheetProps): ReactNode {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { mutate, isPending, error } = useOperation('startMetaLogin', {
    async onSuccess({ dialogUrl }) {
      const loginResult = await openMetaDialog(dialogUrl);
      if (loginResult) navigation.navigate('Channels', { loginResult });
    },
  });
  const startLogin = (): void => mutate({ kind, platform: Platform.OS === 'web' ? 'web' : 'native' });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footerNotice={error && <Notice tone="danger" message={getErrorMessage(error)} />}
      footer={<Button flex icon="logo-facebook" label={t('login.start')} isLoading={isPending} onPress={startLogin} />}
    >
      <SetupStep number={1} title={t('login.signInTitle')} description={t(`${kind}.signIn`)} />
      <SetupStep number={2} title={t(`${kind}.chooseTitle`)} description={t(`${kind}.choose`)} />
      <SetupStep number={3} isLast title={t('login.returnTitle')} description={t('login.returnDescription')} />
      <Notice message={t(`${kind}.loginNotice`)} />
      <Button variant="text" label={t('login.manual')} onPress={onSelectManual} />
    </Sheet>
  );
}
