export function buildQuestion(overrides = {}) {
  return {
    id: 'task',
    type: 'code',
    answer: '',
    required: [],
    forbidden: [],
    noWarnings: false,
    ...overrides,
  };
}

export function buildCase(overrides = {}) {
  return {
    id: 'task/1',
    itemId: 'task',
    name: 'Case',
    stdin: '',
    expectedOutput: '',
    ...overrides,
  };
}

export function buildStep(request = {}, overrides = {}) {
  return {
    request: { method: 'GET', path: '/', ...request },
    newVisitor: false,
    captures: [],
    expected: {},
    ...overrides,
  };
}
