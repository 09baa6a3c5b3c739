import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles } from './dialog.styles';
import { ModalLayer } from './modal-layer';
import { Column } from './stack';
import { Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  /** A row of buttons. */
  footer: ReactNode;
  onClose: () => void;
}

/** A question without text input; use a Sheet for input. Open while mounted. */
export function Dialog({ title, message, footer, onClose, children }: PropsWithChildren<DialogProps>): ReactNode {
  const styles = useStyles();
  return (
    <ModalLayer label={title} placement="center" onClose={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {/* Receives the initial focus, so that Enter does not trigger a destructive button. */}
        <Text role="heading" aria-level={2} tabIndex={-1} variant="heading" style={styles.title}>
          {title}
        </Text>
        {message || children ? (
          <Column gap="sm" tabIndex={0}>
            {message ? <Text color="textMuted">{message}</Text> : null}
            {children}
          </Column>
        ) : null}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </ModalLayer>
  );
}
