import type { ReactNode } from 'react';

import { Icon } from './Icon';

/** Marks a row that opens a screen or a sheet. */
export function DisclosureIcon(): ReactNode {
  return <Icon name="chevron-forward" size={18} color="textTertiary" />;
}
