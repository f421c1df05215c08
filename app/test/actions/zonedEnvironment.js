const PhoneEnvironment = require(require("jest-expo/ios/jest-preset").testEnvironment);

/** Gives tests `setTimeZone`: inside Jest `process.env` is a copy, so TZ must be set from here. */
module.exports = class ZonedEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.ownZone;
    await super.teardown();
  }
};
