import { useNavigation } from '@react-navigation/native';
import { BUSINESS_INFO_SOURCE_ID, isolateText, type Message, type ReplySource } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Pressable } from '@/components/ui/pressable';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess } from '@/infrastructure/session/session.hook';
import { useStyles } from './message.styles';

/** Catalog items share one link, which has an `id` only if there is one item. */
function listSourceLinks({ sources, sourceFaqIds }: Message): ReplySource[] {
  if (!sources) {
    return sourceFaqIds.map((id) => ({ type: id === BUSINESS_INFO_SOURCE_ID ? 'info' : 'faq', id, title: '' }));
  }
  const items = sources.filter(({ type }) => type === 'catalog');
  if (items.length < 2) return sources;
  const title = items.map((item) => item.title).join(' · ');
  return [...sources.filter(({ type }) => type !== 'catalog'), { type: 'catalog', id: '', title }];
}

/** What an assistant reply was written from. Those who may edit a source can open it. */
export function ReplySources({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'messages' });
  const navigation = useNavigation();
  const canEdit = useHasAccess('settings');
  const styles = useStyles();
  const direction = useDirection();

  function openSource({ type, id }: ReplySource): void {
    if (type === 'faq') navigation.navigate('Faq', { faqEntryId: id });
    else if (type === 'catalog') navigation.navigate('Catalog', id ? { catalogItemId: id } : undefined);
    else navigation.navigate('BusinessSettings');
  }

  function renderSource(source: ReplySource, index: number): ReactNode {
    const title = source.title ? isolateText(source.title) : t(`sourceTypes.${source.type}`);
    const label = (
      <Text
        key={index}
        variant="caption"
        color="textMuted"
        direction={direction}
        numberOfLines={1}
        style={styles.caption}
      >
        {index === 0 ? t('source') : '·'}{' '}
        <Text variant="caption" color={canEdit ? 'primary' : 'text'}>
          {title}
        </Text>
      </Text>
    );
    if (!canEdit) return label;
    return (
      <Pressable
        key={index}
        aria-label={`${t('source')} ${title}`}
        style={styles.source}
        onPress={() => openSource(source)}
      >
        {label}
      </Pressable>
    );
  }

  return (
    <Row wrap justify="flex-end" style={styles.sources}>
      {listSourceLinks(message).map(renderSource)}
    </Row>
  );
}
