import { useState } from 'react';
import { DELAY_SECONDS, hasServer, useBackendSwitches, useLastMail } from '../standIns/backend';
import { useStorageSwitches } from '../standIns/storage';
import { signInWithTestLogin, TEST_LOGINS, type TestLogin } from '../testLogins';
import { Checkbox } from './Checkbox';

const BACKEND_SWITCHES = [
  { name: 'isOffline', label: 'Offline' },
  { name: 'isDelayed', label: `Delay by ${DELAY_SECONDS} s` },
  { name: 'isFailing', label: 'Answer 500' },
  { name: 'refusesTokens', label: 'Answer 401' },
] as const;

function TestLogins() {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function startSignIn(login: TestLogin) {
    setIsPending(true);
    setErrorMessage(null);
    signInWithTestLogin(login)
      .catch((error: unknown) => setErrorMessage(String(error)))
      .finally(() => setIsPending(false));
  }

  return (
    <>
      <h2>Test logins (replace local data)</h2>
      {TEST_LOGINS.map(login => (
        <button key={login.name} disabled={isPending} onClick={() => startSignIn(login)}>
          {login.name}
        </button>
      ))}
      {errorMessage && <p>{errorMessage}</p>}
    </>
  );
}

export function AccountPanel() {
  const { mail } = useLastMail();
  const switches = useBackendSwitches();
  const { refusesWrites } = useStorageSwitches();
  return (
    <section>
      <h2>{hasServer ? 'Server' : 'In-memory backend'}</h2>
      {mail ? (
        <p>
          Mailed code: <strong>{mail.code}</strong>
        </p>
      ) : (
        <p>A mailed sign-in code appears here.</p>
      )}
      {BACKEND_SWITCHES.map(({ name, label }) => (
        <Checkbox
          key={name}
          label={label}
          checked={switches[name]}
          onChange={checked => useBackendSwitches.setState({ [name]: checked })}
        />
      ))}
      <TestLogins />
      <h2>Storage</h2>
      <Checkbox
        label="Refuse writes"
        checked={refusesWrites}
        onChange={checked => useStorageSwitches.setState({ refusesWrites: checked })}
      />
    </section>
  );
}
