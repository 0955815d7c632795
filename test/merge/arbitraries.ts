import fc from 'fast-check';
import { buildProfile, buildProgress, getTimestamp } from '../support/syncRecords';

export const PROPERTY_OPTIONS = { seed: 20270101, numRuns: 300 };

// Few distinct values, so that ties are common.
const timestampArbitrary = fc.nat(3).map(getTimestamp);

export const progressArbitrary = fc
  .record({
    itemId: fc.constantFrom('echo', 'quiz'),
    status: fc.constantFrom('not_started', 'in_progress', 'done'),
    bestScore: fc.nat(100),
    attempts: fc.nat(5),
    xpAwarded: fc.boolean(),
    completedAt: fc.option(timestampArbitrary),
    updatedAt: timestampArbitrary,
  })
  .map(fields => buildProgress(fields.itemId, fields));

export const profileArbitrary = fc
  .record({
    studyDates: fc.subarray(['2026-12-31', '2027-01-01', '2027-01-02']),
    openUnitCount: fc.integer({ min: 1, max: 7 }),
    fontSize: fc.integer({ min: 12, max: 14 }),
    reminderTime: fc.constantFrom(null, '08:00', '19:30'),
    updatedAt: timestampArbitrary,
  })
  .map(fields => buildProfile(fields));
