import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { isStaff } from '@/features/auth/roles'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import type { Report } from '@/services/api/types'

export function ReportActions({ report }: { report: Report }): ReactNode {
  const navigation = useNavigation()
  const isClosed = report.status === 'closed'
  if (!isStaff(useCurrentUser())) return null
  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Post update"
          icon={isClosed ? undefined : 'create-outline'}
          variant={isClosed ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('PostUpdate', { reportId: report.id })}
          className="grow"
        />
        {isClosed && (
          <Button label="Generate PDF" onPress={() => navigation.navigate('PdfPreview', { report })} className="grow" />
        )}
      </View>
    </ScreenFooter>
  )
}
