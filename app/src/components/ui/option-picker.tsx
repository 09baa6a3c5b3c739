import { normalizeText } from '@tafaddal/domain';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { MenuPanel } from './menu-panel';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Column } from './stack';
import { VirtualList } from './virtual-list';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Further text that the search matches. */
  keywords?: string;
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionPickerProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** A row above the options. */
  header?: ReactNode;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** A menu for a few options, and a searchable sheet for many. Open while mounted. */
export function OptionPicker<Value extends string | number>({
  title,
  options,
  value,
  onSelect,
  header,
  onClose,
}: OptionPickerProps<Value>): ReactNode {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const [searchText, setSearchText] = useState('');

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        trailing={isSelected && <Icon name="checkmark" color="primary" />}
        isSelected={isSelected}
        hasDivider={false}
        disabled={option.disabled}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <MenuPanel title={title} onClose={onClose}>
        {header}
        <Column role="radiogroup">
          {options.map((option) => (
            <Fragment key={option.value}>{renderOption(option)}</Fragment>
          ))}
        </Column>
      </MenuPanel>
    );
  }

  const searchTerm = normalizeText(searchText);
  const matches = options.filter(({ label, description, keywords }) =>
    normalizeText([label, description, keywords].join(' ')).includes(searchTerm),
  );
  return (
    <Sheet title={title} onClose={onClose} layout="fill">
      <Column padding="lg">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('actions.search')}
          autoFocus={isWideLayout}
        />
      </Column>
      {header}
      {matches.length === 0 ? (
        <EmptyState icon="search" tone="neutral" title={t('states.noResults')} message={t('states.noResultsHint')} />
      ) : (
        <Column flex role="radiogroup">
          <VirtualList
            data={matches}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
          />
        </Column>
      )}
    </Sheet>
  );
}
