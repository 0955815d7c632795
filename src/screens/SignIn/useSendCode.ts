import { useMutation } from '@tanstack/react-query';
import { requestSignInCode } from '../../state/account/accountActions';

export interface SentCode {
  email: string;
  challengeId: string;
  /** Milliseconds since the epoch. */
  sentAt: number;
}

export function useSendCode(onSent: (sentCode: SentCode) => void) {
  return useMutation({
    mutationFn: requestSignInCode,
    onSuccess: ({ challengeId }, email) => onSent({ email, challengeId, sentAt: Date.now() }),
  });
}
