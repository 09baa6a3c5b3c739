import type { Conversation, WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PanelHeader } from '@/components/ui/panel-header';
import { Sheet } from '@/components/ui/sheet';
import { getConversationCustomer } from '@/features/customers/services/customer-summary';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ScreenBoundary } from '@/navigation/components/screen-boundary';
import { createLazyComponent } from '@/navigation/lazy-component';
import type { PanelPlacement } from '../hooks/customer-panel.hook';
import { useStyles } from './conversation-layout.styles';

const CustomerDetails = createLazyComponent('CustomerDetails');

interface CustomerPanelProps {
  conversation: WithId<Conversation>;
  placement: PanelPlacement;
  onClose: () => void;
}

export function CustomerPanel({ conversation, placement, onClose }: CustomerPanelProps): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  if (placement === 'closed') return null;

  const title = t('actions.customerDetails');
  const details = (
    <ScreenBoundary>
      <CustomerDetails
        key={conversation.customerId}
        summary={getConversationCustomer(conversation)}
        openConversationId={conversation.id}
      />
    </ScreenBoundary>
  );
  if (placement === 'sheet') {
    return (
      <Sheet title={title} onClose={onClose}>
        {details}
      </Sheet>
    );
  }
  return (
    <SafeAreaView edges={['top', 'bottom']} role="complementary" aria-label={title} style={styles.customerPane}>
      <PanelHeader title={title} titleVariant="heading" onClose={onClose} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.customerPaneContent}>
        {details}
      </ScrollView>
    </SafeAreaView>
  );
}
