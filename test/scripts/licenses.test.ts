import { expect, test } from 'vitest';
import notices from '../../generated/licenses.json';

const names = notices.components.map(notice => notice.name);

test.each(['react-native', 'pako', '@codemirror/view', '@php-wasm/universal', 'Pretendard', 'PHP'])(
  '%s ships and is listed',
  name => expect(names).toContain(name),
);

test.each(['fastify', 'metro', 'react-native-web', 'react-devtools-core'])(
  '%s does not ship and is not listed',
  name => expect(names).not.toContain(name),
);

test('every component has a licence text', () => {
  expect(notices.components.filter(notice => notice.paragraphs.join(' ').length < 150)).toEqual([]);
});

test('the interpreter comes with the text of the GPL', () => {
  expect(notices.interpreter.license).toBe('GPL-2.0-or-later');
  expect(notices.interpreter.paragraphs[0]).toContain('GNU GENERAL PUBLIC LICENSE');
});
