const { format } = require('node:util');
const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * A console warning or error fails the running test, or else the next test or
 * the file. A test that provokes one replaces that method with `jest.spyOn`.
 */
module.exports = class StrictConsoleEnvironment extends ReactNativeEnvironment {
  problems = [];

  constructor(config, context) {
    super(config, context);
    for (const level of ['warn', 'error']) {
      const printMessage = context.console[level].bind(context.console);
      context.console[level] = (...values) => {
        this.problems.push(`console.${level}: ${format(...values)}`);
        printMessage(...values);
      };
    }
  }

  handleTestEvent({ name, test }) {
    if (name === 'test_done') {
      test.errors.push(...this.problems.splice(0).map(text => new Error(text)));
    }
  }

  async teardown() {
    await super.teardown();
    if (this.problems.length > 0) {
      throw new Error(`After the last test:\n${this.problems.join('\n')}`);
    }
  }
};
