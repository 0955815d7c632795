import { listExamples } from '../../core/course/examples';
import { expect, getButton, openScreen, openTab, startLearning, test } from './support/app';
import { expectEditorCode, setEditorCode } from './support/editor';
import { course } from './support/learner';

const examples = course.items.filter(item => item.kind === 'lesson').flatMap(listExamples);

test("Try it runs an example with its input and leaves the Editor tab's draft alone", async ({
  page,
}) => {
  const example = examples.find(({ stdin }) => stdin);
  await startLearning(page);
  await openTab(page, 'Editor');
  await setEditorCode(page, '<?php // draft');

  await openScreen(page, 'TryIt', { exampleId: example.id });
  await expectEditorCode(page, example.code);
  await getButton(page, 'Run').click();
  await expect(page.getByRole('tabpanel', { name: 'Output' })).toHaveText(example.output);

  await setEditorCode(page, '<?php // experiment');
  await getButton(page, 'Save snippet').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expectEditorCode(page, '<?php // draft');
  await getButton(page, 'Snippets').click();
  await expect(page.getByText('// experiment')).toBeVisible();
});
