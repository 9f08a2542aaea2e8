import { useEffect, useRef } from 'react';

import { useToast } from '@/context/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import type { Role } from '@/services/generated';

const ROLE_CHANGE_MESSAGES: Record<Role, string> = {
  student: "You're no longer on the cafeteria team",
  staff: "You're now kitchen staff",
  manager: "You're now a manager",
};

/** Explains the screens that open or close when the signed-in user's role changes. */
export function useRoleChangeToast(): void {
  const { showToast } = useToast();
  const user = useAccount().data;
  const previousUser = useRef(user);

  useEffect(() => {
    if (user && previousUser.current?.id === user.id && previousUser.current.role !== user.role) {
      showToast({ kind: 'info', message: ROLE_CHANGE_MESSAGES[user.role] });
    }
    previousUser.current = user;
  }, [user, showToast]);
}
