import { isolateDigitGroups } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { emphasizeLines } from '@/components/ui/emphasize-lines';
import { openLink } from '@/components/ui/open-link';
import { Paragraph } from '@/components/ui/paragraph';
import { Text } from '@/components/ui/text';
import { splitLinks } from '@/features/conversations/services/message-links';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useStyles } from './message.styles';

// An anchor element gives the browser's own link behaviour: Enter, the context menu and the URL preview.
function getLinkProps(url: string): object {
  return Platform.select<object>({
    web: { href: url, dir: 'ltr', hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } },
    default: { role: 'link', onPress: () => openLink(url) },
  });
}

export function MessageText({ text, boldLines = [] }: { text: string; boldLines?: string[] }): ReactNode {
  const styles = useStyles();
  // On a phone, a long press opens the message's menu instead of selecting text.
  const isSelectable = useIsWideLayout() && Platform.OS === 'web';
  return (
    <Paragraph selectable={isSelectable} text={text}>
      {splitLinks(isolateDigitGroups(text)).map((segment, index) =>
        segment.url ? (
          <Text key={index} {...getLinkProps(segment.url)} color="primary" style={styles.link}>
            {segment.text}
          </Text>
        ) : (
          emphasizeLines(segment.text, boldLines)
        ),
      )}
    </Paragraph>
  );
}
