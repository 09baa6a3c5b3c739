import type { RecordDraft } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { MenuPanel } from '@/components/ui/menu-panel';
import { Text } from '@/components/ui/text';
import type { OpenRecord } from '@/features/conversations/hooks/open-records.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { OpenRecordRow } from './open-record-row';

interface DraftTargetMenuProps {
  kind: RecordDraft['kind'];
  records: OpenRecord[];
  /** `record` is undefined for a new one. */
  onSelect: (record?: OpenRecord) => void;
  onClose: () => void;
}

/** The AI service receives no record, so only a member can tell a change from a further request. */
export function DraftTargetMenu({ kind, records, onSelect, onClose }: DraftTargetMenuProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: `recordDraft.openRecord.${kind}` });
  return (
    <MenuPanel title={t('question')} onClose={onClose}>
      {records.map((record) => (
        <OpenRecordRow key={record.id} record={record} onPress={() => onSelect(record)}>
          <Text variant="label" color="primary">
            {t('change')}
          </Text>
        </OpenRecordRow>
      ))}
      <ListRow
        title={t('add')}
        titleColor="primary"
        leading={<Icon name="add" color="primary" />}
        hasDivider={false}
        onPress={() => onSelect()}
      />
    </MenuPanel>
  );
}
