import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { BackHeader } from '@/components/navigation/BackHeader';

export function OrderConfirmationScreen(): ReactNode {
  return <Screen header={<BackHeader title="OrderConfirmation" />} />;
}
