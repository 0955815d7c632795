import path from 'node:path';
import * as v from 'valibot';
import type { Workspace } from '../../../core/runner/types';
import { readText, textSchema } from './sourceFiles';

export const workspaceSchema = v.object({
  database: v.optional(v.pipe(v.string(), v.endsWith('.sql'))),
  files: v.optional(
    v.record(v.string(), v.union([textSchema, v.strictObject({ from: v.string() })])),
  ),
  env: v.optional(v.record(v.string(), textSchema)),
});

type WorkspaceKeys = v.InferOutput<typeof workspaceSchema>;

export function readFiles(files: WorkspaceKeys['files'], directory: string): Workspace['files'] {
  if (!files) return undefined;
  return Object.fromEntries(
    Object.entries(files).map(([name, content]) => [
      name,
      typeof content === 'string' ? content : readText(path.resolve(directory, content.from)),
    ]),
  );
}

/** Resolves the workspace keys of a source file in `directory`. */
export function readWorkspace(keys: WorkspaceKeys, directory: string): Workspace | undefined {
  if (!keys.database && !keys.files && !keys.env) return undefined;
  const workspace: Workspace = { files: readFiles(keys.files, directory), env: keys.env };
  if (keys.database) {
    workspace.database = {
      fileName: `${path.basename(keys.database, '.sql')}.db`,
      sql: readText(path.resolve(directory, keys.database)),
    };
  }
  return workspace;
}
