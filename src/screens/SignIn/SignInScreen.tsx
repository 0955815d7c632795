import { useEffect, useState } from 'react';
import { ACCOUNTS_UNAVAILABLE } from '../../components/account/accountMessages';
import type { ScreenProps } from '../../navigation/routes';
import { markSignInPromptSeen } from '../../state/account/accountActions';
import { useSessionStatus } from '../../state/account/session';
import { useLearnerStore } from '../../state/learnerStore';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInLayout } from './SignInLayout';
import type { SentCode } from './useSendCode';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const status = useSessionStatus();
  const ownerEmail = useLearnerStore(state => state.account?.email);
  const [initialEmail, setInitialEmail] = useState(ownerEmail ?? '');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  useEffect(() => {
    if (status === 'expired') markSignInPromptSeen();
  }, [status]);

  if (status === 'unavailable') return <SignInLayout {...ACCOUNTS_UNAVAILABLE} />;
  if (!sentCode) return <EmailStep initialEmail={initialEmail} onSent={setSentCode} />;
  return (
    <CodeStep
      key={sentCode.challengeId}
      sentCode={sentCode}
      onResent={setSentCode}
      onBack={() => {
        setInitialEmail(sentCode.email);
        setSentCode(null);
      }}
      // After a sign-in from Welcome, the navigator has already replaced this screen with the tabs.
      onSignedIn={() => navigation.isFocused() && navigation.pop()}
    />
  );
}
