const { TestEnvironment } = require('jest-environment-node');

/** Lets a test change the time zone. Inside Jest, `process.env` is only a copy. */
module.exports = class extends TestEnvironment {
  home = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.travelTo = (timeZone) => (process.env.TZ = timeZone);
  }

  async teardown() {
    process.env.TZ = this.home;
    await super.teardown();
  }
};
