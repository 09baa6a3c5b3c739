import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MenuPanel } from '@/components/ui/menu-panel';
import { PanelHeader } from '@/components/ui/panel-header';
import { Column } from '@/components/ui/stack';
import { TransparentModal } from '@/components/ui/transparent-modal';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useTheme } from '@/theme/theme.hook';
import { ProjectList } from './project-list';
import { useStyles } from './project-switcher.styles';

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('actions.dismiss')}
      accessibilityHint=""
      style={[style, styles.backdrop]}
    />
  );
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.handle}>
      <View style={styles.handleIndicator} />
    </Column>
  );
}

/** The modal traps the focus and handles Escape and Android's back button, which BottomSheet does not. */
function DraggablePanel({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>): ReactNode {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const direction = useDirection();
  return (
    <TransparentModal label={title} toastPlacement="overHeader" onClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          enablePanDownToClose
          topInset={insets.top + spacing.xxl}
          backdropComponent={Backdrop}
          // The default container, background and handle each announce themselves as a slider, in English.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={Handle}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}>
            <View dir={direction}>
              <PanelHeader title={title} titleVariant="heading" onClose={onClose} />
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </TransparentModal>
  );
}

/** Open while mounted. */
export function ProjectSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('team');
  const Panel = useIsWideLayout() ? MenuPanel : DraggablePanel;
  return (
    <Panel title={t('switcher.title')} onClose={onClose}>
      <ProjectList onSelect={onClose} />
    </Panel>
  );
}
