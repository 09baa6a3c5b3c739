import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text } from '../../../../components/ui/text';
import { getTextDirection } from '../../../../infrastructure/i18n/direction';
import { useDirection } from '../../../../infrastructure/i18n/locale.store';
import { splitLinks } from '../../services/message-links';
import { openLink } from '../../services/open-link';
import { useStyles } from './message.styles';

// An anchor element gives the browser's own link behaviour: Enter, the context menu and the URL preview.
function getLinkProps(url: string): object {
  return Platform.select<object>({
    web: { href: url, dir: 'ltr', hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } },
    default: { role: 'link', onPress: () => openLink(url) },
  });
}

/** A message takes its direction and alignment from its own text. */
export function MessageText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const layoutDirection = useDirection();
  // Text without letters is usually a phone number, whose digit groups would reverse from right to left.
  const direction = getTextDirection(text) ?? 'ltr';
  return (
    <Text selectable direction={direction} align={direction === layoutDirection ? 'start' : 'end'}>
      {splitLinks(text).map((segment, index) =>
        segment.url ? (
          <Text key={index} {...getLinkProps(segment.url)} color="primary" style={styles.link}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
