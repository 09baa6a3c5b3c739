import type { ChannelKind } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { ChannelIcon } from '@/components/ui/channel-icon';
import { Chip } from '@/components/ui/chip';
import { OptionPicker } from '@/components/ui/option-picker';

/** More chips of one group would leave too little height for the list. */
const MAX_CHIP_COUNT = 4;

interface FilterOption {
  value: string;
  label: string;
  shortLabel?: string;
  channelKind?: ChannelKind;
}

interface FilterChipsProps {
  /** The title of the picker that lists all options. */
  title: string;
  options: FilterOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** One chip per option. Beyond `MAX_CHIP_COUNT` options the last chip opens a picker. */
export function FilterChips({ title, options, value: selectedValue, onChange }: FilterChipsProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chipOptions = options.filter(
    ({ value }, index) => options.length <= MAX_CHIP_COUNT || index < MAX_CHIP_COUNT - 1 || value === selectedValue,
  );
  const overflowCount = options.length - chipOptions.length;
  return (
    <>
      {chipOptions.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          isSelected={value === selectedValue}
          onPress={() => onChange(value === selectedValue ? undefined : value)}
        />
      ))}
      {overflowCount > 0 && (
        <Chip label={title} shortLabel="" icon="ellipsis-horizontal" onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <OptionPicker
          title={title}
          options={options.map(({ value, label, channelKind }) => ({
            value,
            label,
            leading: channelKind && <ChannelIcon kind={channelKind} />,
          }))}
          value={selectedValue}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
