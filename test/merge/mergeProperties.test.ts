import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTombstone } from '../../core/sync/snippetEdits';
import {
  buildSnippet,
  editCode,
  getDate,
  getLiveSnippets,
  wrapSnippet,
} from '../support/syncRecords';
import { profileArbitrary, progressArbitrary, PROPERTY_OPTIONS } from './arbitraries';
import { mergeAll, mergeIntoStore } from './recordStore';

const original = buildSnippet({ id: '00000000-0000-4000-8000-000000000001' });

/** Edits and deletes of one snippet, each by a different device that saw only the original. */
const concurrentChangesArbitrary = fc
  .array(fc.record({ isDelete: fc.boolean(), seconds: fc.nat(3) }), { maxLength: 5 })
  .map(changes =>
    changes.map(({ isDelete, seconds }, index) =>
      wrapSnippet(
        isDelete
          ? createTombstone(original, getDate(seconds))
          : editCode(original, `edit ${index}`, `device-${index}`, seconds),
      ),
    ),
  );

const recordsArbitrary = fc
  .tuple(fc.array(progressArbitrary), fc.array(profileArbitrary), concurrentChangesArbitrary)
  .map(groups => [wrapSnippet(original), ...groups.flat()]);

function pairWithShuffle(records) {
  return fc.tuple(
    fc.constant(records),
    fc.shuffledSubarray(records, { minLength: records.length }),
  );
}

test('the merge does not depend on order', () => {
  fc.assert(
    fc.property(recordsArbitrary.chain(pairWithShuffle), ([records, shuffled]) => {
      expect(new Set(mergeAll(shuffled))).toEqual(new Set(mergeAll(records)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the merge does not depend on grouping', () => {
  fc.assert(
    fc.property(
      recordsArbitrary.chain(pairWithShuffle),
      fc.nat(12),
      ([records, shuffled], splitIndex) => {
        const groups = [shuffled.slice(0, splitIndex), shuffled.slice(splitIndex)];
        expect(new Set(mergeAll(groups.flatMap(mergeAll)))).toEqual(new Set(mergeAll(records)));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('merging the same records again changes nothing', () => {
  fc.assert(
    fc.property(recordsArbitrary.chain(pairWithShuffle), ([records, shuffled]) => {
      const store = new Map();
      mergeIntoStore(store, records);
      expect(mergeIntoStore(store, shuffled)).toEqual({ changed: [], copyKeys: [] });
    }),
    PROPERTY_OPTIONS,
  );
});

test('consecutive edits never create a copy, whatever their writers, clocks and arrival order', () => {
  const historyArbitrary = fc
    .array(fc.record({ writerId: fc.constantFrom('phone', 'tablet'), seconds: fc.nat(5) }))
    .map(edits => {
      const history = [original];
      for (const [index, { writerId, seconds }] of edits.entries()) {
        history.push(editCode(history.at(-1), `edit ${index}`, writerId, seconds));
      }
      return history;
    });
  fc.assert(
    fc.property(historyArbitrary.chain(pairWithShuffle), ([history, shuffled]) => {
      expect(getLiveSnippets(mergeAll(shuffled.map(wrapSnippet)))).toEqual([history.at(-1)]);
    }),
    PROPERTY_OPTIONS,
  );
});
