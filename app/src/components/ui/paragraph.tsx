import type { ComponentProps, ReactNode } from 'react';
import { getTextDirection } from '@/infrastructure/i18n/direction';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { Text } from './text';

/** User-entered prose, which takes its direction and alignment from `text`. `children` default to `text`. */
export function Paragraph({
  text,
  children = text,
  ...props
}: ComponentProps<typeof Text> & { text: string }): ReactNode {
  const layoutDirection = useDirection();
  // Text without letters is usually a phone number, whose digit groups would reverse from right to left.
  const direction = getTextDirection(text) ?? 'ltr';
  return (
    <Text {...props} direction={direction} align={direction === layoutDirection ? 'start' : 'end'}>
      {children}
    </Text>
  );
}
