import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import type { Credentials } from '@/platform/types';
import type { Identity } from '@/services/identity';
import { removePrivateQueries } from '@/services/queryCache';
import { deleteOtherUsersQueries, saveQueriesOnChange } from '@/services/queryStorage';

import { usePlatform } from './PlatformContext';
import { useToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

type Session = Identity & {
  /** Signs in, or signs out locally if `credentials` is null. Both drop every private query. */
  replaceCredentials: (credentials: Credentials | null) => Promise<void>;
  /** Signs out and says so, unless `token` has already been replaced. */
  expireToken: (token: string | null) => void;
};

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({
  identity,
  children,
}: PropsWithChildren<{ identity: Identity }>): ReactNode {
  const { tokenStorage, crashReporter } = usePlatform();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const [credentials, setCredentials] = useState(identity.credentials);
  const currentToken = useRef(identity.credentials?.token);
  const userId = credentials?.userId;

  useEffect(
    () => saveQueriesOnChange(queryClient, userId, crashReporter.recordError),
    [queryClient, userId, crashReporter],
  );

  const replaceCredentials = useCallback(
    async (nextCredentials: Credentials | null) => {
      currentToken.current = nextCredentials?.token;
      // Storage changes before the screen does, so that a relaunch never undoes what the user saw.
      if (nextCredentials) {
        await tokenStorage.saveCredentials(nextCredentials).catch(crashReporter.recordError);
      } else {
        await tokenStorage.deleteCredentials().catch(crashReporter.recordError);
      }
      setCredentials(nextCredentials);
      removePrivateQueries(queryClient);
      await deleteOtherUsersQueries(nextCredentials?.userId).catch(crashReporter.recordError);
    },
    [queryClient, tokenStorage, crashReporter],
  );

  const expireToken = useCallback(
    (token: string | null) => {
      if (token !== currentToken.current) return;
      void replaceCredentials(null);
      showToast({ kind: 'error', message: 'You were signed out. Log in again from Account.' });
    },
    [replaceCredentials, showToast],
  );

  const session = useMemo(
    () => ({ deviceId: identity.deviceId, credentials, replaceCredentials, expireToken }),
    [identity.deviceId, credentials, replaceCredentials, expireToken],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useIsSignedIn(): boolean {
  return useSession().credentials !== null;
}
