import { Linking } from 'react-native'

import type { Action } from '../ui/TextButton'

export const OPEN_SETTINGS_ACTION: Action = { label: 'Open Settings', onPress: () => Linking.openSettings() }
