import type { ReactNode } from 'react'
import { useFormContext } from 'react-hook-form'

import { ChoiceField } from '@/components/form/ChoiceField'
import { createChoices, type Choice } from '@/components/ui/ChoiceTiles'
import type { ImpactAnswers } from '@/storage/draft'

import { PRODUCTION_APPEARANCES, PRODUCTION_STATUSES } from '../impact'

const INJURY_CHOICES: Choice<boolean>[] = [
  { value: true, label: 'Yes', icon: 'bandage', tone: 'error' },
  { value: false, label: 'No', icon: 'checkmark-circle', tone: 'success' },
]
const PRODUCTION_CHOICES = createChoices(PRODUCTION_STATUSES, PRODUCTION_APPEARANCES)

export function ImpactFields(): ReactNode {
  const { control } = useFormContext<ImpactAnswers>()
  return (
    <>
      <ChoiceField control={control} name="hasInjuries" label="Is anyone hurt?" choices={INJURY_CHOICES} isOptional />
      <ChoiceField
        control={control}
        name="productionStatus"
        label="Is production running?"
        choices={PRODUCTION_CHOICES}
        isOptional
      />
    </>
  )
}
