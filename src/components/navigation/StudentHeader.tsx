import { DrawerActions } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CartButton } from '@/components/features/cart/CartButton';
import { IconButton } from '@/components/ui/IconButton';

import { Header } from './Header';
import { useAppNavigation } from './useAppNavigation';

export function StudentHeader({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Header
      title={title}
      leadingButton={
        <IconButton
          icon="menu"
          label="Open side menu"
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
    >
      <CartButton />
    </Header>
  );
}
