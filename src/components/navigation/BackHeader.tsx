import type { PropsWithChildren, ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';

import { Header } from './Header';
import { useAppNavigation } from './useAppNavigation';

export function BackHeader({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Header
      title={title}
      leadingButton={<IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
    >
      {children}
    </Header>
  );
}
