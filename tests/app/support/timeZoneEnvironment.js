const { TestEnvironment } = require("jest-environment-node");

/**
 * Runs each test on a phone set to New York, and lets it call setDeviceTimeZone. Tests see a copy
 * of process.env, so only the environment can change TZ.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setDeviceTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_start") process.env.TZ = "America/New_York";
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
