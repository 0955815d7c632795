import { useEffect, useState } from 'react';
import { getFailureMessage } from '../../components/account/accountMessages';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/Toast';
import { useSendCode, type SentCode } from './useSendCode';

const RESEND_DELAY_SECONDS = 30;

/** Reads the clock on each tick, because timers stop while the learner is in their mail app. */
function useSecondsUntilResend(sentAt: number): number {
  const [now, setNow] = useState(sentAt);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);
  const isCountingDown = remainingSeconds > 0;
  useEffect(() => {
    if (!isCountingDown) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isCountingDown]);
  return remainingSeconds;
}

interface ResendButtonProps {
  sentCode: SentCode;
  /** Skips the countdown, because the last code can no longer be used. */
  isCodeUnusable: boolean;
  onSent: (sentCode: SentCode) => void;
}

export function ResendButton({ sentCode, isCodeUnusable, onSent }: ResendButtonProps) {
  const remainingSeconds = useSecondsUntilResend(sentCode.sentAt);
  const sendMutation = useSendCode(newCode => {
    showToast('A new code is on its way.');
    onSent(newCode);
  });

  if (remainingSeconds > 0 && !isCodeUnusable) {
    return (
      <Text variant="label" color="muted" className="py-3 text-center">
        You can ask for a new code in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <>
      <Button
        label="Send a new code"
        tone="plain"
        size="small"
        loading={sendMutation.isPending}
        onPress={() => sendMutation.mutate(sentCode.email)}
      />
      {sendMutation.error && (
        <Notice tone="error" message={getFailureMessage(sendMutation.error)} />
      )}
    </>
  );
}
