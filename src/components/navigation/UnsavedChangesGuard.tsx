import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { DiscardChangesSheet } from '@/components/ui/DiscardChangesSheet';

import { useAppNavigation } from './useAppNavigation';

type UnsavedChangesGuardProps = { hasUnsavedChanges: boolean };

/** Asks before the back button or a swipe closes a screen that has unsaved changes. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: UnsavedChangesGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <DiscardChangesSheet
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
