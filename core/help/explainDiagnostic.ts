import { SCRIPT_FILE_NAME, type Diagnostic } from './diagnostics';
import { findEntryLine } from './inspect/includes';
import { ARRAY_RULES } from './rules/arrays';
import { BRACKET_RULES } from './rules/brackets';
import { CALLBACK_RULES } from './rules/callbacks';
import { CLASS_RULES } from './rules/classes';
import { DATABASE_RULES } from './rules/databases';
import { EXCEPTION_RULES } from './rules/exceptions';
import { FUNCTION_RULES } from './rules/functions';
import { GENERAL_RULES, THROWN_EXCEPTION_RULE } from './rules/general';
import { INTEGRATION_RULES } from './rules/integrations';
import { MAGIC_MEMBER_RULES } from './rules/magicMembers';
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
import { VARIABLE_RULES } from './rules/variables';
import { WEB_RULES } from './rules/web';
import { WRONG_SYMBOL_RULES } from './rules/wrongSymbols';
import { getLineCode, type Source } from './source';
import { renderHelp } from './template';
import type { ErrorHelp, Finding, HelpRule, RuleContext, TemplateValues } from './types';

/** The first rule that applies wins, so specific causes come before general ones. */
const HELP_RULES: readonly HelpRule[] = [
  ...EXCEPTION_RULES,
  THROWN_EXCEPTION_RULE,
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
  ...MAGIC_MEMBER_RULES,
  ...VARIABLE_RULES,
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

function getLocationNote({ file, isFromTestCase }: Diagnostic): string {
  if (file === null || file === SCRIPT_FILE_NAME) return '';
  return isFromTestCase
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
  const rules = diagnostic.isFromTestCase ? [...TEST_CASE_RULES, ...HELP_RULES] : HELP_RULES;
  for (const rule of rules) {
    const messageValues = matchGroups(rule.message, diagnostic.message);
    const codeValues = messageValues && matchGroups(rule.code, lineCode);
    if (!codeValues) continue;
    const context = { source, diagnostic, line, values: { ...messageValues, ...codeValues } };
    const finding = rule.inspect ? rule.inspect(context) : {};
    if (finding) return renderRule(rule, context, finding);
  }
  return null;
}
