import type { AssistantCard } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { ActionCard } from './action-card';
import { AppointmentCard } from './appointment-card';
import { ContactCard } from './contact-card';
import { ConversationCard } from './conversation-card';
import { LiveCard } from './live-card';
import { OrderCard } from './order-card';
import type { ChoiceProps } from './record-card';

export function AnswerCard({ card, onChoose }: ChoiceProps & { card: AssistantCard }): ReactNode {
  const scope = useProjectScope();
  switch (card.kind) {
    case 'contact':
      return <ContactCard contact={card} onChoose={onChoose} />;
    case 'conversation':
      return (
        <LiveCard reference={getProjectDocument(scope, 'conversations', card.id)}>
          {(conversation) => <ConversationCard conversation={conversation} onChoose={onChoose} />}
        </LiveCard>
      );
    case 'order':
      return (
        <LiveCard reference={getProjectDocument(scope, 'orders', card.id)}>
          {(order) => <OrderCard order={order} onChoose={onChoose} />}
        </LiveCard>
      );
    case 'appointment':
      return (
        <LiveCard reference={getProjectDocument(scope, 'appointments', card.id)}>
          {(appointment) => <AppointmentCard appointment={appointment} onChoose={onChoose} />}
        </LiveCard>
      );
    case 'action':
      return (
        <LiveCard reference={getProjectDocument(scope, 'assistantActions', card.id)}>
          {(action) => <ActionCard action={action} />}
        </LiveCard>
      );
  }
}
