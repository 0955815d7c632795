import { expect, test } from 'vitest';
import { lessonSearch } from '../../src/services/lessonSearch';

test.each([
  ['array_map', 'transforming-lists'],
  ['$_SESSION', 'sessions'],
  ['??', 'choosing-a-value'],
  ['prepared statement', 'adding-rows'],
  ['headers already sent', 'request-and-response'],
  ['sesion', 'sessions'],
  ['foreach', 'lists'],
  ['forms', 'forms'],
  ['JOIN', 'related-tables'],
  ['JSON API', 'building-an-api'],
  ['sql injection', 'search-sort-page'],
  ['password_hash', 'signing-in'],
  ['xss', 'safe-html'],
  ['<=>', 'sorting'],
  ['curl', 'calling-an-api'],
  ['yield', 'generators'],
])('"%s" ranks %s in the first three', async (query, lessonId) => {
  const results = await lessonSearch.search(query);
  expect(results.slice(0, 3).map(result => result.lesson.id)).toContain(lessonId);
});
