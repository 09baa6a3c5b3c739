import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { confirmDiscard } from './confirmation.store';
import { useDiscardGuard } from './discard-guard.hook';
import { ModalLayer } from './modal-layer';
import { PageBody, type PageBodyProps } from './page-body';
import { PanelHeader } from './panel-header';

export interface SheetProps extends Omit<PageBodyProps, 'width'> {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  onClose: () => void;
  /** Asks for confirmation before `onClose`. */
  isDirty?: boolean;
  /** Fills a wide screen too. */
  isFullScreen?: boolean;
}

/** Full screen on a phone and a side sheet on a wide screen. Open while mounted. */
export function Sheet({
  title,
  subtitle,
  headerActions,
  onClose,
  isDirty = false,
  isFullScreen = false,
  ...bodyProps
}: PropsWithChildren<SheetProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const navigation = use(NavigationContext);
  useDiscardGuard(isDirty);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  // A tab stays mounted after the browser's back button leaves it, and its sheet would cover the next screen.
  const handleScreenBlur = useEffectEvent(requestClose);
  useEffect(() => navigation?.addListener('blur', () => handleScreenBlur()), [navigation]);

  return (
    <ModalLayer
      label={title}
      placement={isWideLayout && !isFullScreen ? 'side' : 'fill'}
      onClose={requestClose}
      panelStyle={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      <PanelHeader
        title={title}
        subtitle={subtitle}
        titleVariant="title"
        actions={headerActions}
        onClose={requestClose}
      />
      <PageBody {...bodyProps} bottomInset={insets.bottom} />
    </ModalLayer>
  );
}
