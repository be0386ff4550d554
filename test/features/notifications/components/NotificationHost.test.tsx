import { screen } from '@testing-library/react-native'

import type { NotificationPayload } from '@/services/api/generated'
import type { LiveHandlers } from '@/services/api/liveUpdates'

import { buildNotification } from '../../../support/factories'
import { addReport, addUser, changeAppState, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { advanceTime, pressButton, queryButton, renderApp, runAndRender } from '../../../support/renderApp'

const BANNER_NAME = /^Notification:/

let fixture: Fixture

function receivePush(overrides: Partial<NotificationPayload> = {}) {
  const payload = buildNotification({ recipientId: fixture.user.id, ...overrides })
  return runAndRender(() => fixture.device.pushGateway.triggerReceive(payload))
}

function emitSocketEvent(callHandler: (handlers: LiveHandlers) => void) {
  return runAndRender(() => fixture.device.liveUpdates.connections.forEach(callHandler))
}

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'admin' })
  await renderApp(fixture)
})

describe('banner', () => {
  it('appears once for an event that arrives by socket and by push', async () => {
    const payload = buildNotification({ recipientId: fixture.user.id })
    await emitSocketEvent(({ onNotification }) => onNotification(payload))
    await pressButton('Dismiss notification')

    await receivePush(payload)

    expect(queryButton(BANNER_NAME)).not.toBeOnTheScreen()
  })

  it('opens its report and closes', async () => {
    await receivePush({ reportId: addReport(fixture).id })

    await pressButton(BANNER_NAME)
    await advanceTime(100)

    expect(screen.getByRole('heading', { name: 'INC-1001' })).toBeOnTheScreen()
    expect(queryButton(BANNER_NAME)).not.toBeOnTheScreen()
  })

  it('opens Registration Requests for a registration', async () => {
    await receivePush({ event: 'registration' })

    await pressButton(BANNER_NAME)

    expect(screen.getByRole('tab', { name: 'Requests' })).toBeSelected()
  })

  it.each([
    ['report_created', true],
    ['injury_reported', true],
    ['escalation', true],
    ['update_posted', false],
  ] as const)('for %s has isVisible=%s after 8 seconds', async (event, isVisible) => {
    await receivePush({ event })

    await advanceTime(8000)

    expect(queryButton(BANNER_NAME) !== null).toBe(isVisible)
  })

  it.each([
    ['report_created', ['Second', 'First']],
    ['update_posted', ['First', 'Second']],
  ] as const)('shows an emergency and a later %s in the order %j', async (event, expectedTitles) => {
    await receivePush({ title: 'First' })
    await receivePush({ title: 'Second', event })

    for (const title of expectedTitles) {
      expect(screen.getByText(title)).toBeOnTheScreen()
      await pressButton(BANNER_NAME)
    }
  })

  it('does not appear for a push to another recipient', async () => {
    await receivePush({ recipientId: addUser(fixture).id })

    expect(queryButton(BANNER_NAME)).not.toBeOnTheScreen()
  })

  it('is dismissed together with the queued banners', async () => {
    await receivePush()
    await receivePush()

    await pressButton('Dismiss all notifications')

    expect(queryButton(BANNER_NAME)).not.toBeOnTheScreen()
  })

  it('replaces an earlier escalation with a later one', async () => {
    await receivePush({ title: 'Emergency' })
    await receivePush({ event: 'escalation' })
    await receivePush({ event: 'escalation' })

    await pressButton(BANNER_NAME)

    expect(queryButton(/^Notification: Emergency/)).toBeOnTheScreen()
  })

  it('stays when the push of another event is tapped', async () => {
    await receivePush()

    await runAndRender(() => fixture.device.pushGateway.triggerOpen(buildNotification({ event: 'test' })))

    expect(queryButton(BANNER_NAME)).toBeOnTheScreen()
  })
})

it('refreshes the Dashboard on a push', async () => {
  await receivePush({ reportId: addReport(fixture).id })

  expect(screen.getByLabelText('Total active: 1')).toBeOnTheScreen()
})

it('refreshes the pending count on a registration', async () => {
  addUser(fixture, { status: 'pending', role: null })

  await receivePush({ event: 'registration' })

  expect(screen.getByRole('tab', { name: 'Requests, 1 waiting' })).toBeOnTheScreen()
})

describe('socket', () => {
  it('refetches on reconnect', async () => {
    addReport(fixture)

    await emitSocketEvent(({ onConnected }) => onConnected())

    expect(screen.getByLabelText('Total active: 1')).toBeOnTheScreen()
  })

  it('disconnects in the background', async () => {
    await runAndRender(() => changeAppState('background'))

    expect(fixture.device.liveUpdates.connections.size).toBe(0)
  })

  it('reconnects in the foreground', async () => {
    await runAndRender(() => changeAppState('background'))

    await runAndRender(() => changeAppState('active'))

    expect(fixture.device.liveUpdates.connections.size).toBe(1)
  })

  it('ends the session when it is rejected for a disabled account', async () => {
    fixture.user.status = 'disabled'

    await emitSocketEvent(({ onRejected }) => onRejected())

    expect(screen.getByText(/Access denied/)).toBeOnTheScreen()
    expect(fixture.device.liveUpdates.connections.size).toBe(0)
  })
})
