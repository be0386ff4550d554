const { testEnvironment } = require('jest-expo/ios/jest-preset')

const PresetEnvironment = require(testEnvironment)

/** A test's `process.env` is a copy, so only the environment can change the time zone that Date uses. */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup()
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone
    }
  }
}
