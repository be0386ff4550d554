import { useState, type ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Pill } from '@/components/ui/Pill'
import { SectionTitle } from '@/components/ui/SectionTitle'
import { TYPE_CHOICES } from '@/features/reports/appearances'
import type { OverviewWeek } from '@/services/api/generated'

import { WeeklyChart } from './WeeklyChart'
import { formatWeekStart } from '../overviewWeeks'

export function WeeklyIncidentsCard({ weeks }: { weeks: OverviewWeek[] }): ReactNode {
  const [selectedWeekStart, setSelectedWeekStart] = useState<string | null>(null)
  const countedWeeks = selectedWeekStart ? weeks.filter(({ weekStart }) => weekStart === selectedWeekStart) : weeks
  return (
    <Card className="gap-3">
      <View>
        <SectionTitle title="Incidents per week" />
        <Text className="text-caption text-textMuted">
          {selectedWeekStart ? `Week of ${formatWeekStart(selectedWeekStart)}` : 'All weeks. Tap one for its numbers.'}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {TYPE_CHOICES.map(({ value, label, icon, tone }) => {
          const count = countedWeeks.reduce((total, week) => total + week[value], 0)
          return <Pill key={value} label={`${label} ${count}`} icon={icon} tone={tone} />
        })}
      </View>
      <WeeklyChart weeks={weeks} selectedWeekStart={selectedWeekStart} onSelect={setSelectedWeekStart} />
    </Card>
  )
}
