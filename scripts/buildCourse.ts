import path from 'node:path';
import { parseArgs } from 'node:util';
import type { CoursePack } from '../core/course/types';
import { buildLessonIndex } from '../core/search/lessonIndex';
import { buildPack } from './course/buildPack';
import { formatProblem } from './course/problems';
import { COURSE_DIRECTORY } from './course/source/courseLayout';
import { writeFileAtomically } from './writeFileAtomically';

const outputDirectory = path.resolve(__dirname, '../generated');

async function writeCourse(pack: CoursePack): Promise<void> {
  await writeFileAtomically(path.join(outputDirectory, 'course.json'), JSON.stringify(pack));
  await writeFileAtomically(
    path.join(outputDirectory, 'searchIndex.json'),
    JSON.stringify({ indexJson: buildLessonIndex(pack) }),
  );
  console.log(`Built the course: ${pack.units.length} units, ${pack.items.length} items.`);
}

const { values } = parseArgs({ options: { draft: { type: 'boolean', default: false } } });
const { pack, problems } = buildPack(COURSE_DIRECTORY);
for (const problem of problems) console.error(formatProblem(problem));

if (problems.length > 0 && !values.draft) {
  console.error('The course was not built. Fix the problems above, or skip them with --draft.');
  process.exitCode = 1;
} else {
  void writeCourse(pack);
}
