import type { Question, TestCase } from '../course/types';
import type { ScriptOptions, Workspace } from '../runner/types';

type WorkspaceOwner = Pick<Question, 'workspace'>;

/** Returns the question's workspace with the case's files, variables and SQL added. */
export function buildCaseWorkspace(question: WorkspaceOwner, testCase: TestCase): Workspace {
  const workspace = { ...question.workspace };
  if (testCase.files) workspace.files = { ...workspace.files, ...testCase.files };
  if (testCase.env) workspace.env = { ...workspace.env, ...testCase.env };
  if (testCase.sql && workspace.database) {
    const sql = `${workspace.database.sql}\n;\n${testCase.sql}`;
    workspace.database = { ...workspace.database, sql };
  }
  return workspace;
}

/** Returns the options that run a script on the input of `testCase`. */
export function buildCaseOptions(question: WorkspaceOwner, testCase: TestCase): ScriptOptions {
  const testCode = [testCase.callCode, testCase.afterCode].filter(Boolean).join('\n');
  return {
    workspace: buildCaseWorkspace(question, testCase),
    stdin: testCase.stdin,
    setupCode: testCase.setupCode,
    testCode: testCode || undefined,
  };
}
