import { RangeSetBuilder } from '@codemirror/state';
import { Decoration, EditorView, ViewPlugin } from '@codemirror/view';
import type { DecorationSet, ViewUpdate } from '@codemirror/view';

const CONTINUATION_COLUMNS = 2;
const MAX_INDENT_COLUMNS = 12;

function buildDecorations(view: EditorView): DecorationSet {
  const builder = new RangeSetBuilder<Decoration>();
  for (let position = view.viewport.from; position <= view.viewport.to;) {
    const line = view.state.doc.lineAt(position);
    const indentColumns = line.text.search(/[^ ]/);
    // A negative text-indent shifts tab stops, so lines with tabs wrap without an indent.
    if (indentColumns >= 0 && !line.text.includes('\t')) {
      const columns = Math.min(indentColumns, MAX_INDENT_COLUMNS) + CONTINUATION_COLUMNS;
      const attributes = { style: `--wrap-indent: ${columns}ch` };
      builder.add(line.from, line.from, Decoration.line({ attributes }));
    }
    position = line.to + 1;
  }
  return builder.finish();
}

const wrapIndentPlugin = ViewPlugin.define(
  view => ({
    decorations: buildDecorations(view),
    update(update: ViewUpdate) {
      if (update.docChanged || update.viewportChanged) this.decorations = buildDecorations(view);
    },
  }),
  { decorations: plugin => plugin.decorations },
);

/** Wraps long lines, keeping each continuation to the right of its line's indentation. */
export const indentedLineWrapping = [EditorView.lineWrapping, wrapIndentPlugin];
