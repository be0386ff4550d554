import { StateMessage } from '@/components/ui/StateMessage'

export const INCIDENT_LOAD_ERROR = {
  errorTitle: 'Couldn’t load incidents',
  errorNote: 'There may be incidents that you can’t see yet.',
}

export const NO_INCIDENTS_STATE = (
  <StateMessage
    icon="shield-checkmark-outline"
    tone="success"
    title="No incidents reported"
    message="New reports appear here by themselves."
  />
)
