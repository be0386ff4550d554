/** Sets the device's IANA time zone for the current test. */
declare function setTimeZone(timeZone: string): void
