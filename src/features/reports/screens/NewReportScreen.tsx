import type { ReactNode } from 'react'

import { ChoiceField } from '@/components/form/ChoiceField'
import { TextInputField } from '@/components/form/TextInputField'
import { LIMITS } from '@/config/limits'
import { DraftScreen } from '@/features/drafts/components/DraftScreen'
import { DutyPhoneButton } from '@/features/dutyPhone/DutyPhoneButton'
import type { AppScreenProps } from '@/navigation/types'

import { TYPE_CHOICES } from '../appearances'
import { ImpactFields } from '../components/ImpactFields'
import { OccurredAtField } from '../components/OccurredAtField'
import { useReportForm } from '../useReportForm'

export function NewReportScreen({ navigation, route }: AppScreenProps<'NewReport'>): ReactNode {
  const form = useReportForm(route.params, (reportId) => navigation.replace('ReportDetail', { reportId }))
  const { control, setFocus } = form
  return (
    <DraftScreen
      title="New Report"
      submitLabel="Submit"
      form={form}
      afterAttachments={<ImpactFields />}
      canQueue
      offlineActions={<DutyPhoneButton className="grow" />}
    >
      <ChoiceField control={control} name="type" label="What happened?" choices={TYPE_CHOICES} />
      <OccurredAtField control={control} />
      <TextInputField
        control={control}
        name="location"
        label="Where"
        icon="location-outline"
        placeholder="Site or area"
        onSubmitEditing={() => setFocus('description')}
      />
      <TextInputField
        control={control}
        name="description"
        label="Description"
        placeholder="What is happening, and what is affected?"
        counterLimit={LIMITS.descriptionMaxLength}
        multiline
      />
    </DraftScreen>
  )
}
