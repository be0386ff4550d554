import { useFocusEffect } from '@react-navigation/native'
import { clsx } from 'clsx'
import { Fragment, useCallback, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useServices } from '@/services/AppServices'
import { useWindowLayout } from '@/theme/useWindowLayout'

import { Screen } from './Screen'
import { StateMessage } from './StateMessage'

type Selection = { selectedId: string | null; selectItem: (id: string) => void; clearSelection: () => void }

/**
 * Selects in place where list and detail fit side by side, and otherwise calls `openDetailScreen`.
 * A new `filters` object clears a selection that would cover the filtered list.
 */
export function useSelection(openDetailScreen: (id: string) => void, filters?: object): Selection {
  const { isSplit } = useWindowLayout()
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const clearSelection = useCallback(() => setSelectedId(null), [])
  const [previousFilters, setPreviousFilters] = useState(filters)

  if (filters !== previousFilters) {
    setPreviousFilters(filters)
    if (!isSplit) clearSelection()
  }

  return { selectedId, selectItem: isSplit ? setSelectedId : openDetailScreen, clearSelection }
}

type Props = {
  selection: Selection
  placeholderTitle: string
  renderDetail: (id: string, onBack?: () => void) => ReactNode
  children: ReactNode
}

/** After a rotation to portrait, a selected detail covers the list. Neither pane is remounted. */
export function SplitView({ selection, placeholderTitle, renderDetail, children }: Props): ReactNode {
  const { backButton } = useServices()
  const { isSplit } = useWindowLayout()
  const insets = useSafeAreaInsets()
  const { selectedId, clearSelection } = selection
  const isListCovered = !isSplit && selectedId !== null

  useFocusEffect(
    useCallback(
      () => (isListCovered ? backButton.intercept(clearSelection) : undefined),
      [backButton, clearSelection, isListCovered],
    ),
  )

  return (
    // The tab bar under the panes already covers the bottom inset.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <View className="flex-1 flex-row">
        <View className={clsx(isSplit ? 'w-[390px] border-r border-border' : 'flex-1', isListCovered && 'hidden')}>
          {children}
        </View>
        {selectedId !== null && (
          <Fragment key={selectedId}>{renderDetail(selectedId, isListCovered ? clearSelection : undefined)}</Fragment>
        )}
        {selectedId === null && isSplit && (
          <Screen title="Details">
            <StateMessage icon="albums-outline" title={placeholderTitle} />
          </Screen>
        )}
      </View>
    </SafeAreaInsetsContext>
  )
}
