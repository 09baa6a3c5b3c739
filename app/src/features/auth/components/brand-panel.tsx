import { CHANNEL_KINDS } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChannelIcon } from '@/components/ui/channel-icon';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { BrandMark } from './brand-mark';
import { useStyles } from './brand-panel.styles';

/** Presents the product on a phone, which has no room for `BrandPanel`. */
export function BrandCard(): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.card}>
      <Row aria-hidden gap="md">
        {CHANNEL_KINDS.map((kind) => (
          <ChannelIcon key={kind} kind={kind} size={20} color="onBrand" />
        ))}
      </Row>
      <Text color="onBrand">{t('brand.introduction')}</Text>
    </Column>
  );
}

/** The half of a wide onboarding screen that presents the product. */
export function BrandPanel(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <BrandMark color="onBrand" />
      <Column gap="xxl" style={styles.content}>
        <Column gap="md">
          <Text variant="display" color="onBrand" style={styles.headline}>
            {t('brand.headline')}
          </Text>
          <Text color="onBrand">{t('brand.summary')}</Text>
        </Column>
        <Column aria-hidden gap="md">
          <View style={[styles.bubble, styles.customerBubble]}>
            <Text>{t('brand.question')}</Text>
          </View>
          <View style={[styles.bubble, styles.assistantBubble]}>
            <Row gap="xs">
              <Icon name="sparkles" size={13} color="assistant" />
              <Text variant="caption" weight="semibold" color="assistant">
                {t('brand.assistant')}
              </Text>
            </Row>
            <Text>{t('brand.answer')}</Text>
          </View>
        </Column>
      </Column>
      <Row gap="xl" justify="center" wrap>
        {CHANNEL_KINDS.map((kind) => (
          <Row key={kind} gap="sm">
            <ChannelIcon kind={kind} size={18} color="onBrand" />
            <Text variant="secondary" color="onBrand">
              {t(`common:channelKinds.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}
