import { useState, type ReactNode } from 'react'

import { ActionSheet } from '@/components/feedback/ActionSheet'
import type { FilterOption } from '@/components/filters/FilterChips'
import { SearchableChips, SUGGESTION_COUNT } from '@/components/filters/SearchableChips'
import { ChoiceTiles, createChoices } from '@/components/ui/ChoiceTiles'
import { Field } from '@/components/ui/Field'
import { ROLE_APPEARANCES } from '@/features/auth/roles'
import type { RouteEvent } from '@/services/api/generated'
import type { Role } from '@/services/api/types'

import { EVENT_APPEARANCES, ROUTE_EVENTS } from '../routeEvents'
import { routingApi } from '../routingApi'

const EVENT_CHOICES = createChoices(ROUTE_EVENTS, EVENT_APPEARANCES)
const STAFF_ROLE_CHOICES = createChoices<Role>(['monitor', 'admin'], ROLE_APPEARANCES)

export function AddRouteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [event, setEvent] = useState<RouteEvent>('update_posted')
  const [role, setRole] = useState<Role>('monitor')
  const [userOption, setUserOption] = useState<FilterOption<string>>()
  const [searchTerm, setSearchTerm] = useState<string>()
  const usersQuery = routingApi.useListUsersQuery({ q: searchTerm, role, status: 'active', limit: SUGGESTION_COUNT })
  const [createRoute] = routingApi.useCreateNotificationRouteMutation()
  const target = userOption ? { targetUserId: userOption.value } : { targetRole: role }

  function handleRoleChange(newRole: Role): void {
    setRole(newRole)
    setUserOption(undefined)
  }

  return (
    <ActionSheet
      title="Add a route"
      message="People are notified only about what their role lets them read."
      confirmLabel="Save route"
      action={() => createRoute({ createNotificationRouteRequest: { event, ...target } }).unwrap()}
      onClose={onClose}
    >
      <Field label="Event">
        <ChoiceTiles label="Event" choices={EVENT_CHOICES} value={event} onChange={setEvent} />
      </Field>
      <Field label="Role">
        <ChoiceTiles label="Role" choices={STAFF_ROLE_CHOICES} value={role} onChange={handleRoleChange} />
      </Field>
      <SearchableChips
        label="Who"
        placeholder="Search people"
        searchTerm={searchTerm}
        onSearch={setSearchTerm}
        query={usersQuery}
        createOption={({ id, fullName }) => ({ value: id, label: fullName })}
        selectedOption={userOption}
        onChange={setUserOption}
      />
    </ActionSheet>
  )
}
