import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { TONES, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { useAnnouncement } from './announcement.hook';
import { Button, type ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { useStyles } from './notice.styles';
import { Column } from './stack';
import { Text } from './text';
import { useWrappingColumnStyle } from './word-wrap';

const MIN_CONTENT_WIDTH = 120;

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  assistant: 'sparkles',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  /** Adds a close button. */
  onDismiss?: () => void;
  /** A `banner` spans the screen from edge to edge. */
  variant?: 'inline' | 'banner';
  /** Rendered below `message`. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  variant = 'inline',
  children,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const columnStyle = useWrappingColumnStyle(MIN_CONTENT_WIDTH);
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[variant], { backgroundColor: colors[background] }]}
    >
      <View style={[styles.content, columnStyle, onDismiss && styles.dismissibleContent]}>
        <Icon name={icon} color={foreground} />
        <Column flex>
          {title ? (
            <Text variant="secondary" weight="semibold" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
          {children}
        </Column>
      </View>
      {action && <Button variant="text" size="compact" {...action} />}
      {onDismiss && <IconButton icon="close" color={foreground} label={t('actions.dismiss')} onPress={onDismiss} />}
    </View>
  );
}
