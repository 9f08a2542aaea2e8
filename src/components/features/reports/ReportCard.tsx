import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';

export function ReportCard({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Card className="gap-2.5 p-4">
      <Heading variant="body" weight="semibold">
        {title}
      </Heading>
      {children}
    </Card>
  );
}
