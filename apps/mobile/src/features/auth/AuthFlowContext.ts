import { createContext, use } from 'react';

import type { SessionCredentials } from '../../api/types';

export interface AuthFlow {
  /** Kept out of the navigation state, which debugging and crash reporting tools may record. */
  signUpPassword: string;
  setSignUpPassword: (password: string) => void;
  /** The number of unsent records that an expired session left on the device. */
  pendingRecordCount: number;
  completeSignIn: (credentials: SessionCredentials) => Promise<void>;
}

export const AuthFlowContext = createContext<AuthFlow | null>(null);

export function useAuthFlow(): AuthFlow {
  const authFlow = use(AuthFlowContext);
  if (authFlow === null) throw new Error('useAuthFlow requires an AuthFlowProvider ancestor');
  return authFlow;
}
