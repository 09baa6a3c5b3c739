import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function UnansweredQuestionsLink(): ReactNode {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const { data } = useOperationQuery('listUnansweredQuestions', {}, { subscribed: useIsFocused() });
  return (
    <RowGroup>
      <ListRow
        title={t('titles.UnansweredQuestions')}
        leading={<Icon name="sparkles" size={20} color="assistant" />}
        trailing={data && <CountBadge count={data.questions.length} isLowerBound={data.hasMore} />}
        hasChevron
        onPress={() => navigation.navigate('UnansweredQuestions')}
      />
    </RowGroup>
  );
}
