import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { REPORT_TYPES, TYPE_APPEARANCES } from '@/features/reports/appearances'
import type { OverviewWeek } from '@/services/api/generated'
import { useColors } from '@/theme/useColors'
import { formatCount } from '@/utils/text'

import { countIncidents, formatWeekStart } from '../overviewWeeks'

type Props = { weeks: OverviewWeek[]; selectedWeekStart: string | null; onSelect: (weekStart: string | null) => void }

/** One horizontal bar a week, newest first, so that each is a full-size touch target on a phone. */
export function WeeklyChart({ weeks, selectedWeekStart, onSelect }: Props): ReactNode {
  const colors = useColors()
  const maxCount = Math.max(1, ...weeks.map(countIncidents))
  return (
    <View className="-mx-2">
      {[...weeks].reverse().map((week) => {
        const isSelected = week.weekStart === selectedWeekStart
        return (
          <Pressable
            key={week.weekStart}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`Week of ${formatWeekStart(week.weekStart)}: ${formatCount(countIncidents(week), 'incident')}`}
            onPress={() => onSelect(isSelected ? null : week.weekStart)}
            className={clsx(
              'min-h-11 flex-row items-center gap-2 rounded-xl px-2 active:opacity-75',
              isSelected ? 'bg-brandTint' : 'bg-surface',
            )}
          >
            <Text className="min-w-12 text-caption text-textSecondary">{formatWeekStart(week.weekStart)}</Text>
            <View className="h-6 flex-1 flex-row overflow-hidden rounded-md bg-neutralFill">
              {REPORT_TYPES.filter((type) => week[type] > 0).map((type) => (
                <View
                  key={type}
                  className="border-r border-surface"
                  style={{
                    width: `${(100 * week[type]) / maxCount}%`,
                    backgroundColor: colors[`${TYPE_APPEARANCES[type].tone}Text`],
                  }}
                />
              ))}
            </View>
            <Text className="min-w-7 text-right text-secondary font-bold text-textPrimary">{countIncidents(week)}</Text>
          </Pressable>
        )
      })}
    </View>
  )
}
