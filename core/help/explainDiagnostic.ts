import { SCRIPT_FILE_NAME, TEST_CASE_FILE_NAMES, type Diagnostic } from './diagnostics';
import { ARRAY_RULES } from './rules/arrays';
import { BRACKET_RULES } from './rules/brackets';
import { CALLBACK_RULES } from './rules/callbacks';
import { CLASS_RULES } from './rules/classes';
import { DATABASE_RULES } from './rules/databases';
import { FUNCTION_RULES } from './rules/functions';
import { GENERAL_RULES, THROWN_EXCEPTION_RULE } from './rules/general';
import { INTEGRATION_RULES } from './rules/integrations';
import { NAME_RULES } from './rules/names';
import { OBJECT_RULES } from './rules/objects';
import { OLD_CODE_RULES } from './rules/oldCode';
import { OTHER_LANGUAGE_RULES } from './rules/otherLanguages';
import { QUOTE_RULES } from './rules/quotes';
import { SANDBOX_RULES } from './rules/sandbox';
import { SYNTAX_RULES } from './rules/syntax';
import { TAG_RULES } from './rules/tags';
import { TEST_CASE_RULES } from './rules/testCases';
import { VALUE_RULES } from './rules/values';
import { WEB_RULES } from './rules/web';
import { WRONG_SYMBOL_RULES } from './rules/wrongSymbols';
import { getLineCode, type Source } from './source';
import { renderHelp } from './template';
import type { ErrorHelp, Finding, HelpRule, RuleContext, TemplateValues } from './types';

/** The first rule that applies wins, so specific causes come before general ones. */
const HELP_RULES: readonly HelpRule[] = [
  THROWN_EXCEPTION_RULE,
  ...TEST_CASE_RULES,
  ...TAG_RULES,
  ...QUOTE_RULES,
  ...BRACKET_RULES,
  ...CALLBACK_RULES,
  ...OTHER_LANGUAGE_RULES,
  ...OLD_CODE_RULES,
  ...WRONG_SYMBOL_RULES,
  ...SYNTAX_RULES,
  ...SANDBOX_RULES,
  ...WEB_RULES,
  ...DATABASE_RULES,
  ...INTEGRATION_RULES,
  ...NAME_RULES,
  ...VALUE_RULES,
  ...FUNCTION_RULES,
  ...ARRAY_RULES,
  ...OBJECT_RULES,
  ...CLASS_RULES,
  ...GENERAL_RULES,
];

function matchGroups(pattern: RegExp | undefined, text: string): TemplateValues | null {
  if (!pattern) return {};
  const match = pattern.exec(text);
  return match && { ...match.groups };
}

/** For a diagnostic in another file, the line of the script that called into it or included it. */
function findEntryLine(source: Source, { file, callLines }: Diagnostic): number | undefined {
  const fileName = file?.split('/').pop();
  if (!fileName) return undefined;
  const include = source.tokens.find(
    ({ kind, text }) => kind === 'string' && text.includes(fileName),
  );
  return callLines[0] ?? include?.line;
}

function getLocationNote({ file }: Diagnostic): string {
  if (file === null || file === SCRIPT_FILE_NAME) return '';
  return TEST_CASE_FILE_NAMES.includes(file)
    ? ' This came up while a test case was using your code.'
    : ' PHP met this in `{file}`, on line {reportedLine}.';
}

function renderRule(rule: HelpRule, context: RuleContext, finding: Finding): ErrorHelp {
  const { source, diagnostic, values } = context;
  const { suggestion } = finding;
  const suggestionNote = suggestion ? 'Did you mean `{suggestion}`? ' : '';
  return renderHelp(
    { ...rule, text: suggestionNote + rule.text + getLocationNote(diagnostic) },
    finding.line ?? (context.line || findEntryLine(source, diagnostic)) ?? null,
    {
      ...values,
      ...finding.values,
      suggestion,
      file: diagnostic.file ?? undefined,
      reportedLine: String(diagnostic.line),
    },
  );
}

export function explainDiagnostic(source: Source, diagnostic: Diagnostic): ErrorHelp | null {
  const line = diagnostic.file === SCRIPT_FILE_NAME ? diagnostic.line : 0;
  const lineCode = getLineCode(source, line);
  for (const rule of HELP_RULES) {
    const messageValues = matchGroups(rule.message, diagnostic.message);
    const codeValues = messageValues && matchGroups(rule.code, lineCode);
    if (!codeValues) continue;
    const context = { source, diagnostic, line, values: { ...messageValues, ...codeValues } };
    const finding = rule.inspect ? rule.inspect(context) : {};
    if (finding) return renderRule(rule, context, finding);
  }
  return null;
}
