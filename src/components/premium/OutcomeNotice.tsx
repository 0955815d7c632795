import type { ComponentProps } from 'react';
import type { BillingOutcome } from '../../services/billing';
import { Notice } from '../ui/Notice';

const notices: Record<BillingOutcome, ComponentProps<typeof Notice> | null> = {
  purchased: null,
  cancelled: null,
  restored: { tone: 'accent', title: 'Premium restored', message: 'The ads are gone.' },
  pending: {
    tone: 'info',
    title: 'Payment pending',
    message: 'Premium starts as soon as the store confirms it. Carry on learning in the meantime.',
  },
  nothingToRestore: {
    tone: 'info',
    title: 'Nothing to restore',
    message: 'If you bought Premium with another store account, switch to it and try again.',
  },
  unavailable: {
    tone: 'warning',
    title: 'The store isn’t available',
    message: 'Check your connection and that you’re signed in to the store, then try again.',
  },
  failed: {
    tone: 'error',
    title: 'That didn’t go through',
    message: 'Check your store account and payment method, then try again.',
  },
};

export function OutcomeNotice({ outcome }: { outcome: BillingOutcome | null }) {
  const notice = outcome && notices[outcome];
  return notice && <Notice {...notice} />;
}
