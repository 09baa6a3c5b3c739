import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LOCALE_NAMES, setLocale, useLocale } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { BrandMark } from './brand-mark';
import { BrandPanel } from './brand-panel';
import { useStyles } from './onboarding-layout.styles';

interface OnboardingLayoutProps {
  title: string;
  message: string;
  /** Rendered above `title`. */
  introduction?: ReactNode;
  onBack?: () => void;
}

export function OnboardingLayout({
  title,
  message,
  introduction,
  onBack,
  children,
}: PropsWithChildren<OnboardingLayoutProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const otherLocale = useLocale() === 'ar' ? 'en' : 'ar';

  const header = (
    <View style={styles.header}>
      {onBack ? (
        <IconButton icon="arrow-back" label={t('actions.back')} onPress={onBack} />
      ) : (
        !isWideLayout && <BrandMark />
      )}
      <Column flex />
      <Button
        variant="text"
        size="compact"
        icon="language-outline"
        label={LOCALE_NAMES[otherLocale]}
        onPress={() => setLocale(otherLocale)}
      />
    </View>
  );

  return (
    <Row flex align="stretch">
      <Column flex>
        <Screen header={header} width="full">
          <View style={[styles.content, isWideLayout && styles.centered]}>
            {introduction}
            <Column gap="xs" style={styles.titles}>
              <Text role="heading" aria-level={1} variant="display">
                {title}
              </Text>
              <Text color="textMuted">{message}</Text>
            </Column>
            {children}
          </View>
        </Screen>
      </Column>
      {isWideLayout && (
        <Column flex>
          <BrandPanel />
        </Column>
      )}
    </Row>
  );
}
