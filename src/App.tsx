// Fast Refresh would otherwise rerun the effects on a disposed store.
// @refresh reset
import { useEffect, useState, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { CrashScreen } from '@/components/feedback/CrashScreen'
import { RootNavigator } from '@/navigation/RootNavigator'
import { ServicesContext, type AppServices } from '@/services/AppServices'
import { createStore } from '@/store/createStore'
import { disposeStore } from '@/store/disposeStore'
import { startApp } from '@/store/startApp'
import '@/theme/global.css'

export function App({ services }: { services: AppServices }): ReactNode {
  const [store] = useState(() => createStore(services))

  useEffect(() => store.dispatch(startApp()), [store])
  // Android can recreate the activity in a running process. The previous store must not overwrite the new one's drafts.
  useEffect(() => () => store.dispatch(disposeStore()), [store])

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <RootNavigator />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  )
}
