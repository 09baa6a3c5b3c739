import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';
import { useStyles } from './screen.styles';

/** Keeps a focused field and its error above the footer, which stays above the keyboard. */
const FOCUSED_FIELD_OFFSET = 120;

export interface PageBodyProps {
  /** `scroll` pads and scrolls the children; `fill` leaves both to them. */
  layout?: 'scroll' | 'fill';
  /** The maximum width of the content on a wide screen. */
  width?: 'form' | 'content' | 'wide' | 'full';
  /** A fixed row of buttons. Give the main one `flex`. */
  footer?: ReactNode;
  /** Shown above the footer's buttons. */
  footerNotice?: ReactNode;
}

/** The part of a Screen or a Sheet below its header. */
export function PageBody({
  layout = 'scroll',
  width = 'full',
  footer,
  footerNotice,
  bottomInset,
  children,
}: PropsWithChildren<PageBodyProps & { bottomInset: number }>): ReactNode {
  const styles = useStyles();
  const columnStyle = [styles.column, styles[width]];
  return (
    <KeyboardAvoidingView bottomInset={bottomInset}>
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          // Lets the keyboard scroll content that has no control.
          tabIndex={0}
          bottomOffset={FOCUSED_FIELD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, styles.scrollContent]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[columnStyle, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View style={[columnStyle, styles.footerContent]}>
            {footerNotice}
            <View style={styles.footerButtons}>{footer}</View>
          </View>
        </View>
      ) : null}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}
