import type { ReactNode } from 'react';

import { useAppNavigation, useOpenStudentTab } from '@/components/navigation/useAppNavigation';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsSignedIn } from '@/context/SessionContext';
import { useSchedule } from '@/hooks/useAvailability';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useUnansweredAttempt } from '@/hooks/usePendingOrder';
import {
  describeRejection,
  describeUnansweredAttempt,
  SIGN_IN_REQUIRED_NOTICE,
  type OrderNotice,
} from '@/services/orderErrorMessages';

import type { FailedAttempt } from './useFailedAttempt';

type CheckoutNoticeProps = { failedAttempt: FailedAttempt | null; isSignInRequired: boolean };

/** Explains the last attempt's outcome. Must be unmounted while an attempt is in flight. */
export function CheckoutNotice({
  failedAttempt,
  isSignInRequired,
}: CheckoutNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  const openStudentTab = useOpenStudentTab();
  const schedule = useSchedule();
  const isSignedIn = useIsSignedIn();
  const unansweredAttempt = useUnansweredAttempt();
  const { isSuccess, isFetchedAfterMount } = useMyOrders();

  function getNotice(): OrderNotice | null {
    if (unansweredAttempt) {
      return describeUnansweredAttempt({
        isSignedOutSinceAttempt: unansweredAttempt.isSignedIn && !isSignedIn,
        isLookupComplete: isSuccess && isFetchedAfterMount,
      });
    }
    if (isSignInRequired) return SIGN_IN_REQUIRED_NOTICE;
    if (!failedAttempt) return null;
    const { mealPeriod } = failedAttempt.request;
    return describeRejection(failedAttempt.error, { mealPeriod, schedule, isSignedIn });
  }

  const notice = getNotice();
  // Notice announces only the danger tone.
  useAnnouncement(notice?.tone === 'warning' ? notice.message : undefined);
  if (!notice) return null;

  const actions = {
    sign_in: { label: 'Log in', onPress: () => navigation.navigate('LogIn') },
    view_orders: { label: 'View', onPress: () => openStudentTab({ screen: 'Home' }) },
  };
  return <Notice {...notice} action={notice.action && actions[notice.action]} />;
}
