import type { ChannelKind } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { ChannelIcon } from '@/components/ui/channel-icon';
import { Column } from '@/components/ui/stack';
import { useStyles } from './channels.styles';

export function ChannelTile({ kind }: { kind: ChannelKind }): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.tile}>
      <ChannelIcon kind={kind} size={24} />
    </Column>
  );
}
