// These tests run on real timers and a real server, so updates also arrive
// between their steps. This is React's switch for such end-to-end tests.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// A spy that outlived its test would hide later warnings from environment.cjs.
beforeEach(() =>
  [console.warn, console.error]
    .filter(method => jest.isMockFunction(method))
    .forEach(spy => jest.mocked(spy).mockRestore()),
);
