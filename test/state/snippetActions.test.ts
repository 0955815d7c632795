import { expect, test } from 'vitest';
import { launchPhone, launchSignedInPhone } from '../support/phone';

test('a renamed snippet survives a relaunch', async () => {
  const phone = await launchPhone();
  phone.renameSnippet(phone.addSnippet('Loop', 'echo 1;').snippet.id, '  For   loop ');
  expect((await phone.relaunch()).listSnippets()).toMatchObject([
    { title: 'For loop', code: 'echo 1;' },
  ]);
});

test('a deleted snippet leaves no text in storage', async () => {
  const phone = await launchPhone();
  const { snippet } = phone.addSnippet('Private title', 'private code');
  await phone.getRowStore().flushWrites();
  phone.deleteSnippet(snippet.id);
  await phone.getRowStore().flushWrites();
  expect([...phone.storage.rows.values()].join()).not.toMatch(/private/i);
});

test.each([
  ['Give your snippet a title.', '   ', ''],
  ['A title can have up to 60 characters.', 'x'.repeat(61), ''],
  ['A snippet can hold up to 20,000 characters.', 'Long', 'x'.repeat(20_001)],
])('refuses a snippet with "%s"', async (message, title, code) => {
  const phone = await launchPhone();
  expect(phone.addSnippet(title, code)).toEqual({ ok: false, message });
  expect(phone.listSnippets()).toEqual([]);
});

test('snippet 1,001 is refused until one is deleted', async () => {
  const phone = await launchPhone();
  for (let index = 0; index < 1_000; index += 1) phone.addSnippet(`Snippet ${index}`, '');
  expect(phone.addSnippet('Extra', '').message).toBe(
    'You can keep up to 1,000 snippets. Delete one to make room.',
  );
  phone.deleteSnippet(phone.listSnippets()[0].id);
  expect(phone.addSnippet('Extra', '').ok).toBe(true);
});

test('saving code keeps a rename made after the snippet was opened', async () => {
  const phone = await launchPhone();
  const { snippet: opened } = phone.addSnippet('Loop', 'old');
  phone.renameSnippet(opened.id, 'Renamed');
  phone.saveSnippetCode(opened, 'new');
  expect(phone.listSnippets()).toMatchObject([{ title: 'Renamed', code: 'new' }]);
});

test('saving over a text that was pulled after the snippet was opened keeps both', async () => {
  const phone = await launchSignedInPhone();
  const { snippet: opened } = phone.addSnippet('Loop', 'original');
  await phone.runSync();
  const tablet = await launchSignedInPhone({ server: phone.server });
  tablet.saveSnippetCode(tablet.listSnippets()[0], 'from tablet');
  await tablet.runSync();
  await phone.runSync();

  expect(phone.saveSnippetCode(opened, 'from phone').snippet.code).toBe('from phone');
  expect(
    phone
      .listSnippets()
      .map(snippet => snippet.code)
      .sort(),
  ).toEqual(['from phone', 'from tablet']);
});

test('saving a snippet that was deleted after it was opened makes a copy', async () => {
  const phone = await launchPhone();
  const { snippet: opened } = phone.addSnippet('Loop', 'old');
  phone.deleteSnippet(opened.id);
  phone.saveSnippetCode(opened, 'new');
  expect(phone.listSnippets()).toMatchObject([{ title: 'Loop (copy)', code: 'new' }]);
});
