/** Query options for data that other people change. Polling pauses while the app is in the background. */
export const POLLING_OPTIONS = { pollingInterval: 15_000, skipPollingIfUnfocused: true }
