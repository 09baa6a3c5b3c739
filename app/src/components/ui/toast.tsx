import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { Button } from './button';
import { IconButton } from './icon-button';
import { IconTile } from './icon-tile';
import { TONE_ICONS } from './notice';
import { Column } from './stack';
import { Text } from './text';
import { useToastPlacement, type ToastPlacement } from './toast-placement.hook';
import { dismissToast, useToastStore } from './toast.store';
import { useStyles } from './toast.styles';

function ToastButton({ onPress, ...props }: ComponentProps<typeof Button>): ReactNode {
  return (
    <Button
      {...props}
      variant="text"
      size="compact"
      onPress={() => {
        dismissToast();
        onPress();
      }}
    />
  );
}

/** `layer` is the sheet, menu or dialog that the toast is shown over. */
export function Toast({ layer }: { layer?: { toastPlacement?: ToastPlacement } }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const toast = useToastStore((state) => state.toast);
  const defaultPlacement = useToastPlacement(layer !== undefined);
  if (!toast) return null;

  const { title, message, tone, icon = TONE_ICONS[tone], action, followUp } = toast;
  return (
    <View
      style={[
        styles.container,
        styles[layer?.toastPlacement ?? defaultPlacement],
        { marginTop: insets.top, marginBottom: insets.bottom },
      ]}
    >
      <View role="alert" style={[styles.toast, !isWideLayout && styles.fullWidth]}>
        <IconTile icon={icon} tone={tone} size={32} />
        <Column style={styles.texts}>
          {title ? (
            <Text variant="secondary" weight="semibold" numberOfLines={1}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary">{message}</Text>
          {followUp && <ToastButton {...followUp} style={styles.followUp} />}
        </Column>
        {action && <ToastButton {...action} />}
        <IconButton icon="close" color="textMuted" label={t('actions.dismiss')} onPress={dismissToast} />
      </View>
    </View>
  );
}
