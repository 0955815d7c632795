import { fromUint8Array, toUint8Array } from 'js-base64';
import { MAX_VISIT_BYTES } from '../../../core/runner/limits';
import { ENTRY_SCRIPT, VISIT_DIRECTORIES } from '../paths';
import { type FileSystem, listPaths } from './fileSystem';

interface SnapshotEntry {
  path: string;
  mode: number;
  modifiedAt: number;
  /** Absent for a directory. */
  base64?: string;
}

/** Serializes the visit's files, or returns undefined if they exceed MAX_VISIT_BYTES. */
export function createFileSnapshot(fileSystem: FileSystem): string | undefined {
  // The script may have removed its own read permission with chmod().
  fileSystem.ignorePermissions = true;
  const files = VISIT_DIRECTORIES.filter(directory => fileSystem.analyzePath(directory).exists)
    .flatMap(directory => listPaths(fileSystem, directory))
    .filter(path => path !== ENTRY_SCRIPT)
    .map(path => ({ path, ...fileSystem.lstat(path) }))
    .filter(({ mode }) => fileSystem.isFile(mode) || fileSystem.isDir(mode));
  if (files.reduce((total, file) => total + file.size, 0) > MAX_VISIT_BYTES) return undefined;

  const entries: SnapshotEntry[] = files.map(({ path, mode, mtime }) => ({
    path,
    mode,
    modifiedAt: mtime.getTime(),
    base64: fileSystem.isFile(mode) ? fromUint8Array(fileSystem.readFile(path)) : undefined,
  }));
  return JSON.stringify(entries);
}

export function restoreFileSnapshot(fileSystem: FileSystem, snapshot: string): void {
  fileSystem.ignorePermissions = true;
  for (const { path, mode, modifiedAt, base64 } of JSON.parse(snapshot) as SnapshotEntry[]) {
    if (base64 === undefined) fileSystem.mkdirTree(path);
    else fileSystem.writeFile(path, toUint8Array(base64));
    fileSystem.chmod(path, mode);
    fileSystem.utime(path, modifiedAt, modifiedAt);
  }
  fileSystem.ignorePermissions = false;
}
