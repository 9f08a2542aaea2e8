import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactNode } from 'react';

import { Heading } from '@/components/ui/Heading';

export function CategoryDrawer(_props: DrawerContentComponentProps): ReactNode {
  return <Heading>Lunchbell</Heading>;
}
