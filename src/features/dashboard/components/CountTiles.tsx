import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { PressableCard } from '@/components/ui/Card'
import { IconBadge } from '@/components/ui/IconBadge'
import type { Appearance } from '@/components/ui/Pill'
import { STATUS_APPEARANCES } from '@/features/reports/appearances'
import type { StatusFilter } from '@/features/reports/reportFilters'
import type { DashboardCounts } from '@/services/api/types'
import { useWindowLayout } from '@/theme/useWindowLayout'

type Tile = Appearance & { countName: 'open' | 'inProgress' | 'closedToday' | 'totalActive'; status: StatusFilter }

const TILES: Tile[] = [
  { ...STATUS_APPEARANCES.open, countName: 'open', status: 'open' },
  { ...STATUS_APPEARANCES.in_progress, countName: 'inProgress', status: 'in_progress' },
  { ...STATUS_APPEARANCES.closed, label: 'Closed today', countName: 'closedToday', status: 'closedToday' },
  { label: 'Total active', icon: 'pulse', tone: 'info', countName: 'totalActive', status: 'active' },
]

type Props = { counts: DashboardCounts | undefined; onPress: (status: StatusFilter) => void }

/** An unknown count is a dash, because a zero would read as "no emergencies". */
export function CountTiles({ counts, onPress }: Props): ReactNode {
  const { isNarrow, isWide } = useWindowLayout()
  const columnClassName = isWide ? 'basis-[20%]' : 'basis-[40%]'
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(({ label, icon, tone, countName, status }) => (
        <PressableCard
          key={countName}
          accessibilityLabel={`${label}: ${counts?.[countName] ?? 'unknown'}`}
          onPress={() => onPress(status)}
          className={clsx('grow flex-row items-center gap-2 py-3 pl-3 pr-1', isNarrow ? 'w-full' : columnClassName)}
        >
          <IconBadge icon={icon} tone={tone} size={36} shape="circle" />
          <View className="flex-1">
            <Text className="text-count font-bold text-textPrimary">{counts?.[countName] ?? '–'}</Text>
            <Text className="text-caption font-medium text-textMuted">{label}</Text>
          </View>
        </PressableCard>
      ))}
    </View>
  )
}
