import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { checkTargets } from './course/check/checkTargets';
import { formatProblem } from './course/problems';
import { COURSE_DIRECTORY } from './course/source/courseLayout';
import { createNodeRunner } from './php/nodeRunner';

/** Bounds memory on a machine with many cores: each worker holds its own PHP instances. */
const MAX_WORKERS = 4;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { record: { type: 'boolean', default: false } },
  });
  const runner = await createNodeRunner({
    concurrency: Math.min(availableParallelism(), MAX_WORKERS),
  });
  try {
    const { lessonCount, exampleCount, exerciseCount, problems } = await checkTargets(runner, {
      courseDirectory: COURSE_DIRECTORY,
      targets: positionals,
      shouldRecord: values.record,
    });
    for (const problem of problems) console.log(`${formatProblem(problem)}\n`);
    console.log(
      `Lessons: ${lessonCount}. Examples: ${exampleCount}. Exercises: ${exerciseCount}. ` +
        `Problems: ${problems.length}. Took ${Math.round(process.uptime())} s.`,
    );
    if (problems.length > 0) process.exitCode = 1;
  } finally {
    await runner.close();
  }
}

void main();
