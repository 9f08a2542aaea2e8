import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { Notice } from '@/components/ui/Notice';
import { describeOmittedLines } from '@/lib/cart/reorder';
import { dismissOmittedLines, selectOmittedLines } from '@/store/cartSlice';
import { useAppSelector } from '@/store/store';

/** Says what "Order again" left out, and why. */
export function OmittedLinesNotice(): ReactNode {
  const dispatch = useDispatch();
  const omittedLines = useAppSelector(selectOmittedLines);
  if (!omittedLines?.length) return null;

  return (
    <Notice
      tone="warning"
      message={describeOmittedLines(omittedLines)}
      action={{ label: 'OK', onPress: () => dispatch(dismissOmittedLines()) }}
    />
  );
}
