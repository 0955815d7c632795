export interface FileNode {
  name: string;
  parent: { contents: Record<string, FileNode> };
  /** The size of a regular file. Directories and devices have none. */
  usedBytes?: number;
}

export interface FileStream {
  node: FileNode;
  position: number;
  isAppend: boolean;
}

/** The part of Emscripten's FS API that the sandbox uses. */
export interface FileSystem {
  ErrnoError: new (errno: number) => Error;
  streams: (FileStream | null)[];
  isDir: (mode: number) => boolean;
  isFile: (mode: number) => boolean;
  analyzePath: (path: string) => { exists: boolean };
  lstat: (path: string) => { mode: number; size: number; mtime: Date };
  readdir: (path: string) => string[];
  readFile: (path: string) => Uint8Array;
  writeFile: (path: string, contents: string | Uint8Array) => void;
  mkdirTree: (path: string) => void;
  chmod: (path: string, mode: number) => void;
  utime: (path: string, accessedAt: number, modifiedAt: number) => void;
  ignorePermissions: boolean;
  mknod: (path: string, mode: number, device: number) => FileNode;
  doTruncate: (stream: FileStream | null, node: FileNode, length: number) => void;
  write: (
    stream: FileStream,
    buffer: Uint8Array,
    offset: number,
    length: number,
    position?: number,
    canOwn?: boolean,
  ) => number;
}

/** Every path below `directory`, parents first. Symbolic links are not followed. */
export function listPaths(fileSystem: FileSystem, directory: string): string[] {
  return fileSystem
    .readdir(directory)
    .filter(name => name !== '.' && name !== '..')
    .map(name => `${directory}/${name}`)
    .flatMap(path =>
      fileSystem.isDir(fileSystem.lstat(path).mode) ? [path, ...listPaths(fileSystem, path)] : path,
    );
}

/** Writes `files`, whose keys are relative to `directory`, creating parent directories. */
export function writeFiles(
  fileSystem: FileSystem,
  directory: string,
  files: Record<string, string>,
): void {
  for (const [name, text] of Object.entries(files)) {
    const path = `${directory}/${name}`;
    fileSystem.mkdirTree(path.slice(0, path.lastIndexOf('/')));
    fileSystem.writeFile(path, new TextEncoder().encode(text));
  }
}
