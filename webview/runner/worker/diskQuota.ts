import { MAX_DISK_BYTES } from '../../../core/runner/limits';
import type { FileNode, FileSystem } from './fileSystem';

/** WASI's errno for "No space left on device". */
const ENOSPC = 51;
/** Charged for each file and directory, so that empty ones also count. */
const NODE_OVERHEAD_BYTES = 1024;

/** Emscripten keeps files outside the WebAssembly heap and sets no limit on them. */
export function enforceDiskQuota(fileSystem: FileSystem): void {
  const { mknod, write, doTruncate } = fileSystem;
  let nodes = new Set<FileNode>();
  /** An upper bound: space that was freed is only subtracted by recountUsedBytes(). */
  let usedBytes = 0;

  function recountUsedBytes(): void {
    const openNodes = new Set(fileSystem.streams.map(stream => stream?.node));
    const liveNodes = [...nodes].filter(
      node => node.parent.contents[node.name] === node || openNodes.has(node),
    );
    nodes = new Set(liveNodes);
    usedBytes = liveNodes.reduce(
      (total, node) => total + NODE_OVERHEAD_BYTES + (node.usedBytes ?? 0),
      0,
    );
  }

  function reserveBytes(byteCount: number): void {
    if (usedBytes + byteCount > MAX_DISK_BYTES) recountUsedBytes();
    if (usedBytes + byteCount > MAX_DISK_BYTES) throw new fileSystem.ErrnoError(ENOSPC);
    usedBytes += byteCount;
  }

  function reserveFileSize(node: FileNode, size: number): void {
    if (node.usedBytes === undefined) return;
    nodes.add(node);
    reserveBytes(Math.max(0, size - node.usedBytes));
  }

  fileSystem.mknod = (path, mode, device) => {
    reserveBytes(NODE_OVERHEAD_BYTES);
    const node = mknod(path, mode, device);
    nodes.add(node);
    return node;
  };
  fileSystem.write = (stream, buffer, offset, length, position, canOwn) => {
    const start = position ?? (stream.isAppend ? (stream.node.usedBytes ?? 0) : stream.position);
    reserveFileSize(stream.node, start + length);
    return write(stream, buffer, offset, length, position, canOwn);
  };
  fileSystem.doTruncate = (stream, node, length) => {
    reserveFileSize(node, length);
    doTruncate(stream, node, length);
  };
}
