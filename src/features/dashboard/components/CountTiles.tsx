import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { IconBadge } from '@/components/ui/IconBadge'
import type { Appearance } from '@/components/ui/Pill'
import { STATUS_APPEARANCES } from '@/features/reports/appearances'
import type { DashboardCounts } from '@/services/api/types'

const TILES: (Appearance & { countName: keyof DashboardCounts })[] = [
  { ...STATUS_APPEARANCES.open, countName: 'open' },
  { ...STATUS_APPEARANCES.in_progress, countName: 'inProgress' },
  { ...STATUS_APPEARANCES.closed, label: 'Closed today', countName: 'closedToday' },
  { label: 'Total active', icon: 'pulse', tone: 'info', countName: 'totalActive' },
]

/** An unknown count is a dash, because a zero would read as "no emergencies". */
export function CountTiles({ counts }: { counts: DashboardCounts | undefined }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(({ label, icon, tone, countName }) => (
        <Card key={countName} className="grow basis-[40%] flex-row items-center gap-3">
          <IconBadge icon={icon} tone={tone} size={40} shape="circle" />
          <View accessible aria-label={`${label}: ${counts?.[countName] ?? 'unknown'}`} className="flex-1">
            <Text className="text-count font-bold text-textPrimary">{counts?.[countName] ?? '–'}</Text>
            <Text className="text-caption font-medium text-textMuted">{label}</Text>
          </View>
        </Card>
      ))}
    </View>
  )
}
