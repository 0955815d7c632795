import { RangeSet, StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView, GutterMarker, gutterLineClass } from '@codemirror/view';

/** Carries the start offset of the line to mark, or null to clear the mark. */
export const setMarkedLine = StateEffect.define<number | null>();

class MarkedLineNumber extends GutterMarker {
  override elementClass = 'cm-markedLineNumber';
}

const lineDecoration = Decoration.line({ class: 'cm-markedLine' });
const lineNumberMarker = new MarkedLineNumber();

/** Marks the line of an error. The mark follows its line, and clears once that line is edited. */
export const markedLineField = StateField.define<number | null>({
  create: () => null,
  update(offset, transaction) {
    for (const effect of transaction.effects) {
      if (effect.is(setMarkedLine)) return effect.value;
    }
    if (offset === null) return null;
    const line = transaction.startState.doc.lineAt(offset);
    if (transaction.changes.touchesRange(line.from, line.to)) return null;
    return transaction.changes.mapPos(offset);
  },
  provide: field => [
    EditorView.decorations.from(field, offset =>
      offset === null ? Decoration.none : Decoration.set(lineDecoration.range(offset)),
    ),
    gutterLineClass.from(field, offset =>
      RangeSet.of<GutterMarker>(offset === null ? [] : [lineNumberMarker.range(offset)]),
    ),
  ],
});
