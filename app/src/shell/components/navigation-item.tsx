import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { UnreadCount } from '@/features/conversations/components/unread-count';
import { WaitingCount } from '@/features/conversations/components/waiting-count';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { openProjectSwitcher } from '@/navigation/project-switcher.store';
import type { TabName } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useStyles } from './navigation-bars.styles';

const ICONS = {
  Conversations: 'chatbubbles',
  Waiting: 'time',
  Orders: 'bag-handle',
  Calendar: 'calendar',
  Assistant: 'sparkles',
  Analytics: 'stats-chart',
  Settings: 'settings',
} as const;

interface NavigationItemProps {
  routeName: TabName | 'Settings';
  isSelected: boolean;
  onPress: () => void;
}

/** One destination of the bottom tab bar or the rail. */
export function NavigationItem({ routeName, isSelected, onPress }: NavigationItemProps): ReactNode {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const isRailItem = useIsWideLayout();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      onLongPress={routeName === 'Conversations' ? openProjectSwitcher : undefined}
      style={isRailItem ? [styles.railItem, isSelected && styles.selectedRailItem] : styles.tabItem}
    >
      {isRailItem && isSelected && <View style={styles.selectionBar} />}
      <Icon name={isSelected ? ICONS[routeName] : `${ICONS[routeName]}-outline`} size={24} color={color} />
      <Text
        hasLimitedScale
        variant="caption"
        color={color}
        weight={isSelected ? 'semibold' : 'regular'}
        align="center"
        numberOfLines={1}
        style={styles.label}
      >
        {t(`titles.${routeName}`)}
      </Text>
      <View style={styles.count}>
        {routeName === 'Conversations' && <UnreadCount />}
        {routeName === 'Waiting' && <WaitingCount />}
      </View>
    </Pressable>
  );
}
