import type { ColorName, Conversation, WithId } from '@tafaddal/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useConversationTitle } from '@/features/conversations/hooks/conversation.hook';
import { useStyles } from './conversation-row.styles';

export interface ConversationRowProps {
  conversation: WithId<Conversation>;
  /** Set if the project has another channel of the same kind. */
  channelName: string | undefined;
  isSelected: boolean;
  /** Makes the row a checkbox whose state is `isSelected`. */
  isCheckbox?: boolean;
  onPress: (conversation: WithId<Conversation>) => void;
  onLongPress?: (conversation: WithId<Conversation>) => void;
}

interface ConversationRowFrameProps extends ConversationRowProps {
  titleColor?: ColorName;
  /** At the end of the title's line. */
  time: ReactNode;
  testID?: string;
}

export function ConversationRowFrame({
  conversation,
  channelName,
  isSelected,
  isCheckbox,
  onPress,
  onLongPress,
  titleColor,
  time,
  testID,
  children,
}: PropsWithChildren<ConversationRowFrameProps>): ReactNode {
  const styles = useStyles();
  const title = useConversationTitle(conversation);
  const isClosed = conversation.status === 'closed';
  return (
    <ListRow
      testID={testID}
      role={isCheckbox ? 'checkbox' : 'button'}
      leading={
        <>
          {isCheckbox && (
            <Icon name={isSelected ? 'checkbox' : 'square-outline'} color={isSelected ? 'primary' : 'outline'} />
          )}
          <Avatar name={title} seed={conversation.customerId} channelKind={conversation.channelKind} />
        </>
      }
      isSelected={isSelected}
      disabled={isCheckbox && isClosed}
      onPress={() => onPress(conversation)}
      onLongPress={onLongPress && !isClosed ? () => onLongPress(conversation) : undefined}
    >
      <Row gap="sm">
        <Row flex gap="sm">
          <Text variant="label" color={titleColor} numberOfLines={1}>
            {title}
          </Text>
          {channelName ? (
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.channelName}>
              {channelName}
            </Text>
          ) : null}
        </Row>
        {time}
      </Row>
      {children}
    </ListRow>
  );
}
