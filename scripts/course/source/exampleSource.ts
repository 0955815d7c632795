import path from 'node:path';
import * as v from 'valibot';
import { SourceError } from '../problems';
import { requestStepsSchema } from './requestSchema';
import { parseYaml, validateSource } from './sourceFiles';
import type { Fence } from './splitLesson';
import type { ExampleSource } from './types';
import { readWorkspace, workspaceSchema } from './workspaceSource';

const setupSchema = v.strictObject({
  ...workspaceSchema.entries,
  requests: v.optional(requestStepsSchema),
});

function findAttachment(fence: Fence, language: string): Fence | undefined {
  const [first, second] = fence.attachments.filter(attached => attached.language === language);
  if (second) throw new SourceError(second.location, `An example has only one ${language} fence.`);
  return first;
}

/** Parses the `setup` fence, and adds the `file` fences to its files. */
function parseSetup(fence: Fence): v.InferOutput<typeof setupSchema> {
  const { content = '{}', location = fence.location } = findAttachment(fence, 'setup') ?? {};
  const setup = validateSource(setupSchema, parseYaml(content, location), location);
  for (const fileFence of fence.attachments.filter(({ language }) => language === 'file')) {
    const [fileName] = fileFence.modifiers;
    if (!fileName) throw new SourceError(fileFence.location, 'The file fence has no file name.');
    setup.files = { ...setup.files, [fileName]: `${fileFence.content}\n` };
  }
  return setup;
}

export function buildExampleSource(fence: Fence, exampleId: string): ExampleSource {
  const setup = parseSetup(fence);
  const input = findAttachment(fence, 'input');
  const output = findAttachment(fence, 'output');
  if (setup.requests && (input || output)) {
    throw new SourceError(fence.location, 'A web example takes no input or output fence.');
  }
  if (setup.requests?.some(step => Object.keys(step.expected).length > 0)) {
    throw new SourceError(fence.location, 'expect belongs in test cases, not in an example.');
  }
  return {
    location: fence.location,
    outputVaries: output?.modifiers.includes('varies') ?? false,
    block: {
      type: 'example',
      id: exampleId,
      code: fence.content,
      stdin: input && `${input.content}\n`,
      workspace: readWorkspace(setup, path.dirname(fence.location.file)),
      output: output?.content ?? '',
      errorOutput: findAttachment(fence, 'error')?.content ?? '',
      requests: setup.requests,
      isUnsafe: fence.modifiers.includes('unsafe'),
    },
  };
}
