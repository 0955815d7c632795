import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { vi } from 'vitest';
import { BackendError } from '../../src/services/backend/backendError';
import { createServer, launchSignedInPhone } from '../support/phone';
import { UNIT_1_IDS } from '../support/smallCourse';

const START_TIME = Date.UTC(2027, 0, 10);
const MAX_SKEW_MS = 3 * 86_400_000;

function pickElement(elements, choice) {
  return elements[choice % elements.length];
}

/** Holds each request of `phone` in `simulation.requests` until a step delivers or loses it. */
function interceptRequests(simulation, phone) {
  for (const method of ['push', 'pull']) {
    phone.backend[method] = (...parameters) =>
      new Promise((resolve, reject) => {
        const request = {
          send: () => phone.server.backend[method](...parameters),
          resolve,
          reject,
        };
        simulation.requests.push(request);
        simulation.requestLog.push(request);
      });
  }
  return phone;
}

function removeRequest(simulation, request) {
  simulation.requests = simulation.requests.filter(candidate => candidate !== request);
}

function createCode(simulation) {
  simulation.codeCount += 1;
  const code = `echo ${simulation.codeCount};`;
  simulation.currentCodes.add(code);
  return code;
}

/** Each step acts on one phone. `choice`, from 0 to 100, picks an item, snippet, score or request. */
const STEPS = {
  attemptItem({ bestScores }, phone, choice) {
    const itemId = pickElement(UNIT_1_IDS, choice);
    phone.recordAttempt(itemId, { passed: choice >= 70, score: choice });
    bestScores[itemId] = Math.max(bestScores[itemId] ?? 0, choice);
  },
  setFontSize(_simulation, phone, choice) {
    phone.setFontSize(10 + (choice % 15));
  },
  addSnippet(simulation, phone) {
    phone.addSnippet('Snippet', createCode(simulation));
  },
  editSnippet(simulation, phone, choice) {
    const snippet = pickElement(phone.listSnippets(), choice);
    if (!snippet) return;
    simulation.currentCodes.delete(snippet.code);
    phone.saveSnippetCode(snippet, createCode(simulation));
  },
  renameSnippet(_simulation, phone, choice) {
    const snippet = pickElement(phone.listSnippets(), choice);
    if (snippet) phone.renameSnippet(snippet.id, `Snippet ${choice}`);
  },
  deleteSnippet(simulation, phone, choice) {
    const snippet = pickElement(phone.listSnippets(), choice);
    if (!snippet) return;
    simulation.currentCodes.delete(snippet.code);
    simulation.deletedIds.push(snippet.id);
    phone.deleteSnippet(snippet.id);
  },
  startSync(_simulation, phone) {
    phone.runSync().catch(error => {
      if (error.code !== 'offline') throw error;
    });
  },
  /** Moves a request to the server or, if it is there already, its reply to the phone. */
  async deliverMessage(simulation, _phone, choice) {
    const request = pickElement(simulation.requests, choice);
    if (!request) return;
    if (request.reply) {
      removeRequest(simulation, request);
      request.resolve(request.reply);
    } else {
      request.reply = await request.send();
    }
  },
  loseMessage(simulation, _phone, choice) {
    const request = pickElement(simulation.requests, choice);
    removeRequest(simulation, request);
    request?.reject(new BackendError('offline'));
  },
  /** Any earlier request reaches the server late, or a second time. */
  async repeatRequest(simulation, _phone, choice) {
    await pickElement(simulation.requestLog, choice)?.send();
  },
  async relaunchApp(simulation, phone) {
    const { phones } = simulation;
    phones[phones.indexOf(phone)] = interceptRequests(simulation, await phone.relaunch());
  },
};

const STEP_WEIGHTS = {
  attemptItem: 10,
  setFontSize: 3,
  addSnippet: 2,
  editSnippet: 12,
  renameSnippet: 3,
  deleteSnippet: 3,
  startSync: 14,
  deliverMessage: 40,
  loseMessage: 4,
  repeatRequest: 6,
  relaunchApp: 1,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  phoneIndex: fc.nat(2),
  choice: fc.nat(100),
});

export const scenarioArbitrary = fc.record({
  clockSkews: fc.array(fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 200, size: 'max' }),
});

async function restoreNetwork({ phones, requests }) {
  requests.forEach(request => request.reject(new BackendError('offline')));
  await setImmediate();
  phones.forEach(phone => Object.assign(phone.backend, phone.server.backend));
}

/** Runs `steps` on three phones of one account, then syncs them over a reliable network. */
export async function runScenario({ clockSkews, steps }) {
  vi.setSystemTime(START_TIME);
  const server = createServer();
  const phones = [];
  const simulation = {
    phones,
    requests: [],
    requestLog: [],
    bestScores: {},
    codeCount: 0,
    currentCodes: new Set(),
    deletedIds: [],
  };
  while (phones.length < clockSkews.length) {
    const phone = await launchSignedInPhone({ server });
    if (phones.length === 0) STEPS.addSnippet(simulation, phone);
    await phone.runSync();
    phones.push(interceptRequests(simulation, phone));
  }

  const progressHistories = phones.map(() => []);
  function recordProgress() {
    phones.forEach((phone, index) => {
      const { progress } = phone.getState();
      if (progress !== progressHistories[index].at(-1)) progressHistories[index].push(progress);
    });
  }

  for (const [stepIndex, { name, phoneIndex, choice }] of steps.entries()) {
    vi.setSystemTime(START_TIME + stepIndex + clockSkews[phoneIndex]);
    await STEPS[name](simulation, phones[phoneIndex], choice);
    await setImmediate();
    recordProgress();
  }

  await restoreNetwork(simulation);
  for (const phone of [...phones, ...phones]) {
    await phone.runSync();
    recordProgress();
  }
  return { ...simulation, progressHistories, finalStates: phones.map(phone => phone.getState()) };
}
