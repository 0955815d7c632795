import { createStoreBilling } from '../services/storeBilling';
import NativeBilling from '../specs/NativeBilling';

export const phoneBilling = createStoreBilling(NativeBilling);
