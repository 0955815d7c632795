import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A concurrent reader sees the old contents or the new, never a part. */
export async function writeFileAtomically(
  filePath: string,
  contents: string | Uint8Array,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}
