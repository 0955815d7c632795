import type { CalloutKind } from '../../../core/course/lessonBlocks';
import { SourceError, type SourceLocation } from '../problems';

const CALLOUT_KINDS: CalloutKind[] = ['mistake', 'legacy', 'tip', 'recap'];
const ATTACHMENT_LANGUAGES = ['input', 'file', 'setup', 'output', 'error'];

export interface Fence {
  type: 'fence';
  location: SourceLocation;
  language: string;
  /** The words after the language, as in `php static` or `file notes.txt`. */
  modifiers: string[];
  content: string;
  /** The `input`, `file`, `setup`, `output` and `error` fences that directly follow. */
  attachments: Fence[];
}

interface Prose {
  type: 'prose';
  lines: string[];
}

interface Callout {
  type: 'callout';
  location: SourceLocation;
  kind: CalloutKind;
  sections: Section[];
}

export type Section = Fence | Prose | Callout;

function appendProse(sections: Section[], line: string): void {
  const previous = sections.at(-1);
  if (previous?.type === 'prose') previous.lines.push(line);
  else if (line.trim() !== '') sections.push({ type: 'prose', lines: [line] });
}

function appendFence(sections: Section[], fence: Fence): void {
  const previous = sections.at(-1);
  if (!ATTACHMENT_LANGUAGES.includes(fence.language)) sections.push(fence);
  else if (previous?.type === 'fence') previous.attachments.push(fence);
  else {
    throw new SourceError(
      fence.location,
      `The ${fence.language} fence must directly follow a php fence, with no text between.`,
    );
  }
}

function openCallout(line: string, location: SourceLocation): Callout {
  const kind = CALLOUT_KINDS.find(candidate => line.trim() === `:::${candidate}`);
  if (!kind) {
    throw new SourceError(location, `"${line}" opens none of ${CALLOUT_KINDS.join(', ')}.`);
  }
  return { type: 'callout', location, kind, sections: [] };
}

/** Splits the `lines` of a lesson, after the title line, into prose, fences and call-outs. */
export function splitLesson(lines: string[], file: string): Section[] {
  const sections: Section[] = [];
  let callout: Callout | undefined;
  for (let index = 1; index < lines.length; index++) {
    const line = lines[index] ?? '';
    const location = { file, line: index + 1 };
    const [, delimiter, info = ''] = /^(`{3,})([^`]*)$/.exec(line) ?? [];
    if (delimiter) {
      const followingLines = lines.slice(index + 1);
      const lineCount = followingLines.findIndex(text => text.trimEnd() === delimiter);
      if (lineCount === -1) throw new SourceError(location, 'The fence is not closed.');
      const [language = 'text', ...modifiers] = info.match(/\S+/g) ?? [];
      appendFence(callout?.sections ?? sections, {
        type: 'fence',
        location,
        language,
        modifiers,
        content: followingLines.slice(0, lineCount).join('\n'),
        attachments: [],
      });
      index += lineCount + 1;
    } else if (!line.startsWith(':::')) {
      appendProse(callout?.sections ?? sections, line);
    } else if (!callout) {
      callout = openCallout(line, location);
      sections.push(callout);
    } else if (line.trim() === ':::') {
      callout = undefined;
    } else {
      throw new SourceError(location, 'A call-out cannot open inside another.');
    }
  }
  if (callout) throw new SourceError(callout.location, 'The call-out is not closed by ":::".');
  return sections;
}
