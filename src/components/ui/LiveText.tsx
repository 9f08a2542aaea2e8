import { useState, type ReactNode } from 'react';

import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Has the screen reader speak each change of its text. Native Text ignores `aria-live`. */
export function LiveText(props: TextProps & { children: string | number }): ReactNode {
  const text = String(props.children);
  const [initialText, setInitialText] = useState<string | null>(text);
  if (initialText !== null && text !== initialText) setInitialText(null);
  useAnnouncement(initialText === null ? text : undefined);

  return <Text {...props} />;
}
