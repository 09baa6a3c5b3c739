import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { useStyles } from './screen-header.styles';
import { Row } from './stack';
import { Text } from './text';
import { getLineLimit } from './word-wrap';

/** False where an adjacent pane already provides the navigation. */
export const BackButtonVisibilityContext = createContext(true);

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title and the subtitle one button. */
  onSubtitlePress?: () => void;
  /** The accessible name of that button. Defaults to `subtitle`. */
  subtitleLabel?: string;
  /** Marks that button as a switcher. */
  hasChevron?: boolean;
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
  /** `compact` has a smaller title and a divider, for a detail view. */
  variant?: 'large' | 'compact';
}

export function ScreenHeader({
  title,
  subtitle,
  onSubtitlePress,
  subtitleLabel,
  hasChevron = onSubtitlePress !== undefined,
  onBack,
  leading,
  actions,
  variant = 'large',
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const hasBackButton = use(BackButtonVisibilityContext) && onBack !== undefined;
  return (
    <View
      style={[
        styles.header,
        isWideLayout && styles.wide,
        hasBackButton && styles.withBackButton,
        variant === 'compact' && styles.divider,
      ]}
    >
      {hasBackButton && <IconButton icon="arrow-back" label={t('actions.back')} onPress={onBack} />}
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <Row flex>
        <View style={styles.titles}>
          <Text
            role="heading"
            aria-level={1}
            variant={variant === 'large' ? 'title' : 'label'}
            numberOfLines={getLineLimit(title, variant === 'large' ? 2 : 1)}
            adjustsFontSizeToFit={variant === 'large'}
          >
            {title}
          </Text>
          {subtitle ? (
            <Row gap="xs">
              <Text variant="secondary" color="textMuted" numberOfLines={1}>
                {subtitle}
              </Text>
              {hasChevron && <Icon name="chevron-down" size={14} color="textMuted" />}
            </Row>
          ) : null}
          {onSubtitlePress && (
            <Pressable aria-label={subtitleLabel ?? subtitle} onPress={onSubtitlePress} style={styles.titleButton} />
          )}
        </View>
      </Row>
      {actions}
    </View>
  );
}
