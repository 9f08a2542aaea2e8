import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

export function Heading(props: TextProps): ReactNode {
  return <Text role="heading" variant="title" {...props} />;
}
