import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { StudentHeader } from '@/components/navigation/StudentHeader';

export function HomeScreen(): ReactNode {
  return <Screen header={<StudentHeader title="Lunchbell" />} />;
}
