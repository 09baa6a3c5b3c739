import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useTheme } from '@/theme/theme.hook';
import { ModalLayer } from './modal-layer';
import { PanelHeader } from './panel-header';

/** A short list of rows: at the bottom on a phone, centred on a wide screen. */
export function MenuPanel({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>): ReactNode {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return (
    <ModalLayer
      label={title}
      placement={isWideLayout ? 'center' : 'bottom'}
      onClose={onClose}
      panelStyle={
        !isWideLayout && { paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) }
      }
    >
      <PanelHeader title={title} titleVariant="heading" onClose={onClose} />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingVertical: spacing.sm }}
      >
        {children}
      </ScrollView>
    </ModalLayer>
  );
}
