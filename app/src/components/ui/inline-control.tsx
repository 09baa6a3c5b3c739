import type { PropsWithChildren, ReactNode } from 'react';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { Column } from './stack';

/** Stretches a control across a phone, and keeps its intrinsic width on a wide screen. */
export function InlineControl({ children }: PropsWithChildren): ReactNode {
  return <Column align={useIsWideLayout() ? 'flex-start' : 'stretch'}>{children}</Column>;
}
