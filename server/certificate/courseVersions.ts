import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { courseOutlineSchema, type CourseOutline } from '../../core/api/certificate';
import type { Queryable } from '../database/pool';

const COURSE_PACK_PATH = path.join(__dirname, '../../generated/course.json');

export function readCourseOutline(): CourseOutline {
  return v.parse(courseOutlineSchema, JSON.parse(readFileSync(COURSE_PACK_PATH, 'utf8')));
}

/** Earlier versions stay in the table, so an app that is not updated can still finish. */
export async function recordCourseVersion(
  database: Queryable,
  course: CourseOutline,
): Promise<void> {
  await database.query(
    `INSERT INTO course_versions (content_version, item_ids) VALUES ($1, $2)
     ON CONFLICT (content_version) DO UPDATE SET item_ids = excluded.item_ids`,
    [course.contentVersion, course.units.flatMap(unit => unit.itemIds)],
  );
}

export async function findCourseItemIds(
  database: Queryable,
  contentVersion: number,
): Promise<string[] | undefined> {
  const { rows } = await database.query<{ item_ids: string[] }>(
    'SELECT item_ids FROM course_versions WHERE content_version = $1',
    [contentVersion],
  );
  return rows[0]?.item_ids;
}
