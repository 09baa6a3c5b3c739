import type { ChannelKind, ColorName } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Icon, type IconName } from './icon';

const CHANNEL_ICONS: Record<ChannelKind, IconName> = {
  whatsapp: 'logo-whatsapp',
  instagram: 'logo-instagram',
  messenger: 'logo-facebook',
  webchat: 'globe-outline',
};

interface ChannelIconProps {
  kind: ChannelKind;
  size?: number;
  color?: ColorName;
  /** Names the channel to screen readers, where no adjacent text does. */
  isLabelled?: boolean;
}

export function ChannelIcon({ kind, size = 16, color = kind, isLabelled }: ChannelIconProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Icon
      name={CHANNEL_ICONS[kind]}
      size={size}
      color={color}
      label={isLabelled ? t(`channelKinds.${kind}`) : undefined}
    />
  );
}
