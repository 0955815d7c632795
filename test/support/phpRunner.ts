import { afterAll } from 'vitest';
import { createNodeRunner } from '../../scripts/php/nodeRunner';

/** Real PHP for the importing test file, closed after its last test. */
export const runner = await createNodeRunner();
afterAll(() => runner.close());
