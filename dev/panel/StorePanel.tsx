import { useAdSandbox } from '../standIns/ads';
import {
  PURCHASE_RESULTS,
  STORE_CONNECTIONS,
  setPurchaseState,
  useStoreSandbox,
} from '../standIns/billing';
import { Checkbox } from './Checkbox';

interface SelectProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (value: Option) => void;
}

function Select<Option extends string>({ label, options, value, onChange }: SelectProps<Option>) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Option)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function StorePanel() {
  const { connection, nextPurchaseResult, purchase } = useStoreSandbox();
  const { failsToLoad } = useAdSandbox();
  return (
    <section>
      <h2>Store sandbox</h2>
      <Select
        label="Store connection"
        options={STORE_CONNECTIONS}
        value={connection}
        onChange={value => useStoreSandbox.setState({ connection: value })}
      />
      <Select
        label="Next purchase"
        options={PURCHASE_RESULTS}
        value={nextPurchaseResult}
        onChange={value => useStoreSandbox.setState({ nextPurchaseResult: value })}
      />
      <button
        disabled={purchase?.state !== 'pending'}
        onClick={() => setPurchaseState('purchased')}
      >
        Approve payment
      </button>
      <button
        disabled={!purchase || purchase.state === 'revoked'}
        onClick={() => setPurchaseState('revoked')}
      >
        Refund
      </button>
      <Checkbox
        label="Ads fail to load"
        checked={failsToLoad}
        onChange={checked => useAdSandbox.setState({ failsToLoad: checked })}
      />
    </section>
  );
}
