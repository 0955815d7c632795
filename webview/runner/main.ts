import type { RunnerCommand, RunnerReply } from '../../core/runner/protocol';
import { RunnerError } from '../../core/runner/runnerError';
import { listenToApp, sendToApp } from '../bridge';
import { createBrowserPlatform, isBrowserSupported } from './browserPlatform';
import { createSandbox } from './sandbox';

const sandbox = isBrowserSupported() ? createSandbox(createBrowserPlatform()) : null;

async function handleCommand(command: RunnerCommand): Promise<RunnerReply> {
  if (!sandbox) return { type: 'unsupported' };
  switch (command.type) {
    case 'start':
      await sandbox.ready;
      return { type: 'ready' };
    case 'run':
      return { type: 'finished', value: await sandbox.run(command.code, command.options) };
    case 'request':
      return {
        type: 'finished',
        value: await sandbox.request(command.code, command.request, command.options),
      };
  }
}

function describeFailure(error: unknown): RunnerReply {
  return error instanceof RunnerError
    ? { type: 'failed', reason: 'refused', message: error.message }
    : { type: 'failed', reason: 'crashed', message: String(error) };
}

listenToApp<RunnerCommand>(command => {
  void handleCommand(command).catch(describeFailure).then(sendToApp);
});
