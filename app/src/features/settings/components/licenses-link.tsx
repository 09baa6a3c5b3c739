import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { openLink } from '@/components/ui/open-link';
import { Row } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

/** `addLicenseNotices` writes the file into the web export. The native apps do not contain the code that it covers. */
export function LicensesLink(): ReactNode {
  const { t } = useTranslation('settings');
  if (Platform.OS !== 'web') return null;
  return (
    <Row justify="center">
      <Button variant="text" size="compact" label={t('licenses')} onPress={() => openLink('/licenses.txt')} />
    </Row>
  );
}
