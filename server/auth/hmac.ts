import { createHmac } from 'node:crypto';

export function computeHmac(secret: string, parts: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
}
