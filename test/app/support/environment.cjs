const { format } = require('node:util');
const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * A console warning or error fails the running test, or else the next test or
 * the file. A test that provokes one replaces that method with `jest.spyOn`.
 * A file's timers end with it, as an app's do with its process.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  problems = [];
  timers = [];

  constructor(config, context) {
    super(config, context);
    for (const level of ['warn', 'error']) {
      const printMessage = context.console[level].bind(context.console);
      context.console[level] = (...values) => {
        this.problems.push(`console.${level}: ${format(...values)}`);
        printMessage(...values);
      };
    }
    for (const name of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[name];
      this.global[name] = (...parameters) => {
        const timer = startTimer(...parameters);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  handleTestEvent({ name, test }) {
    if (name === 'test_done') {
      test.errors.push(...this.problems.splice(0).map(text => new Error(text)));
    }
  }

  async teardown() {
    this.timers.splice(0).forEach(timer => clearTimeout(timer));
    await super.teardown();
    if (this.problems.length > 0) {
      throw new Error(`After the last test:\n${this.problems.join('\n')}`);
    }
  }
};
