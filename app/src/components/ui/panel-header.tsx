import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { IconButton } from './icon-button';
import { useStyles } from './screen-header.styles';
import { Column } from './stack';
import { Text } from './text';
import { getLineLimit } from './word-wrap';

interface PanelHeaderProps {
  title: string;
  subtitle?: string;
  titleVariant: 'title' | 'heading';
  actions?: ReactNode;
  onClose: () => void;
}

export function PanelHeader({ title, subtitle, titleVariant, actions, onClose }: PanelHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, styles.divider]}>
      <Column flex>
        <Text role="heading" aria-level={2} variant={titleVariant} numberOfLines={getLineLimit(title, 2)}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </View>
  );
}
