import { indexCourse } from '../../core/course/courseIndex';
import type { CoursePack } from '../../core/course/types';
import pack from '../../generated/course.json';

export const course = indexCourse(pack as unknown as CoursePack);
