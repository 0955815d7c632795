import { readdirSync } from 'node:fs';
import path from 'node:path';

export const COURSE_DIRECTORY = path.resolve(__dirname, '../../../course');

/** A directory named `<order>-<id>`. */
export interface NumberedDirectory {
  id: string;
  order: number;
  directory: string;
}

export interface UnitLayout extends NumberedDirectory {
  lessons: NumberedDirectory[];
}

function listNumberedDirectories(parentDirectory: string): NumberedDirectory[] {
  return readdirSync(parentDirectory, { withFileTypes: true })
    .flatMap(entry => {
      const [, order, id] = /^(\d+)-(.+)$/.exec(entry.name) ?? [];
      if (!entry.isDirectory() || id === undefined) return [];
      return { id, order: Number(order), directory: path.join(parentDirectory, entry.name) };
    })
    .sort((a, b) => a.order - b.order);
}

/** Lists units and lessons from directory names, without reading any file. */
export function listUnits(courseDirectory: string): UnitLayout[] {
  return listNumberedDirectories(courseDirectory).map(unit => ({
    ...unit,
    lessons: listNumberedDirectories(unit.directory),
  }));
}
