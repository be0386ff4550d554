import { clearAllListeners } from '@reduxjs/toolkit'

import type { AppThunk } from './createStore'

/** Permanently stops the store's requests, retries and writes to storage. */
export function disposeStore(): AppThunk<void> {
  return (dispatch, _getState, { apiClient, uploadControllers }) => {
    dispatch(clearAllListeners())
    uploadControllers.forEach((controller) => controller.abort())
    apiClient.setTokens(null)
  }
}
