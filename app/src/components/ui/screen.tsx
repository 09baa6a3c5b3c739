import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { OfflineBanner } from './offline-banner';
import { PageBody, type PageBodyProps } from './page-body';
import { useStyles } from './screen.styles';

export interface ScreenProps extends PageBodyProps {
  header?: ReactNode;
  /** False for a pane beside another Screen, which already shows the banner. */
  hasOfflineBanner?: boolean;
}

export function Screen({
  header,
  hasOfflineBanner = true,
  layout = 'scroll',
  width = layout === 'scroll' ? 'content' : 'full',
  ...bodyProps
}: PropsWithChildren<ScreenProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined && !isWideLayout;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }]}>
      {header ? <View style={[styles.column, styles[width]]}>{header}</View> : null}
      {hasOfflineBanner && <OfflineBanner />}
      <PageBody {...bodyProps} layout={layout} width={width} bottomInset={isAboveTabBar ? 0 : insets.bottom} />
    </View>
  );
}
