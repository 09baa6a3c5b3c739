import { memo, use, useCallback, useMemo, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SeenSequenceContext } from '@/features/conversations/hooks/seen-sequence.hook';
import type { ReplyTarget } from '@/features/conversations/services/drafts.store';
import { createLazyComponent, createLazySheet } from '@/navigation/lazy-component';
import { ComposerInput, type QuickReplyState } from './composer-input';
import { useStyles } from './composer.styles';

const AttachMenu = createLazySheet('AttachMenu');
const VoiceRecorder = createLazySheet('VoiceRecorder');
const FileDropTarget = createLazyComponent('FileDropTarget', () => null, { startsImport: () => false });

/** Holds what does not depend on the typed text. Only `ComposerInput` renders on a keystroke. */
export const Composer = memo(function Composer({
  projectId,
  conversationId,
  channelId,
  channelKind,
  customerName,
  isNote,
  ...quickReplyState
}: Omit<ReplyTarget, 'lastSeenSequence'> & QuickReplyState): ReactNode {
  const styles = useStyles();
  const lastSeenSequence = use(SeenSequenceContext);
  const target = useMemo(
    () => ({ projectId, conversationId, channelId, channelKind, customerName, lastSeenSequence, isNote }),
    [projectId, conversationId, channelId, channelKind, customerName, lastSeenSequence, isNote],
  );
  const [mode, setMode] = useState<'typing' | 'attaching' | 'recording'>('typing');
  const startTyping = useCallback(() => setMode('typing'), []);
  const startAttaching = useCallback(() => setMode('attaching'), []);
  const startRecording = useCallback(() => setMode('recording'), []);

  return (
    <View style={styles.composer}>
      {mode === 'recording' ? (
        <VoiceRecorder target={target} onClose={startTyping} />
      ) : (
        <ComposerInput {...quickReplyState} target={target} onAttach={startAttaching} onRecord={startRecording} />
      )}
      {mode === 'attaching' && <AttachMenu target={target} onClose={startTyping} />}
      {Platform.OS === 'web' && mode === 'typing' && !isNote && <FileDropTarget target={target} />}
    </View>
  );
});
