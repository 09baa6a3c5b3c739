import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useStyles } from './message.styles';

export function DaySeparator({ instant }: { instant: Date }): ReactNode {
  const { formatRelativeDay } = useProjectFormatters();
  return (
    <View style={useStyles().marker}>
      <Text variant="caption" color="textMuted">
        {formatRelativeDay(instant)}
      </Text>
    </View>
  );
}
