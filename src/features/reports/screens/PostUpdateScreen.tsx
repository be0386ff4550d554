import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { QueryPlaceholder } from '@/components/feedback/QueryPlaceholder'
import { TextInputField } from '@/components/form/TextInputField'
import { Card } from '@/components/ui/Card'
import { SkeletonCards } from '@/components/ui/SkeletonCards'
import { DraftScreen } from '@/features/drafts/components/DraftScreen'
import type { AppScreenProps } from '@/navigation/types'
import { joinDetails } from '@/utils/text'

import { ReportHeading } from '../components/ReportHeading'
import { StatusChangeField } from '../components/StatusChangeField'
import { useReport } from '../useReportQueries'
import { useUpdateForm } from '../useUpdateForm'

export function PostUpdateScreen({ navigation, route }: AppScreenProps<'PostUpdate'>): ReactNode {
  const { reportId } = route.params
  const query = useReport(reportId)
  const report = query.currentData
  const form = useUpdateForm(reportId, () => navigation.goBack())
  const { control, setFocus } = form
  const statusChange = useWatch({ control, name: 'statusChange' })
  return (
    <DraftScreen title="Post Update" submitLabel="Save update" form={form}>
      {report ? (
        <>
          <Card>
            <ReportHeading
              report={report}
              subtitle={joinDetails(report.reference, report.companyName)}
              subtitleLineCount={1}
            />
          </Card>
          <StatusChangeField control={control} report={report} />
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={<SkeletonCards count={1} />} errorTitle="Couldn’t load this report" />
      )}
      <TextInputField
        control={control}
        name="action"
        label="Action taken"
        hint="Optional"
        icon="flash-outline"
        placeholder="For example: called the site"
        onSubmitEditing={() => setFocus('note')}
      />
      <TextInputField
        control={control}
        name="note"
        label="Note"
        hint={statusChange ? 'Optional' : 'Required'}
        placeholder="The supplier can read this."
        multiline
      />
    </DraftScreen>
  )
}
