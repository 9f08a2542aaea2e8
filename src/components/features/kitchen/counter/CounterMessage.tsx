import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

type CounterMessageProps = { illustration: number; title: string; message: string };

export function CounterMessage(props: CounterMessageProps): ReactNode {
  useAnnouncement(props.title);
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow">
      <EmptyState isCompact {...props} />
    </ScrollView>
  );
}
