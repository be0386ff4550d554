import { screen } from '@testing-library/react-native'

import type { Report, User } from '@/services/api/types'

import { addReport, createSignedInFixture } from '../../../support/fixture'
import { openFirstReport, pressButton, queryButton } from '../../../support/renderApp'

async function openReport(role: User['role'], overrides: Partial<Report>) {
  const fixture = await createSignedInFixture({ role })
  addReport(fixture, overrides)
  await openFirstReport(fixture)
  return fixture
}

it.each([
  [{ hasInjuries: false }, 'Anyone hurt', 'No'],
  [{ hasInjuries: true }, 'Anyone hurt', 'Yes'],
  [{ stockCoverDays: 0 }, 'Days of stock', '0'],
])('shows %j as "%s: %s"', async (impact, label, expectedValue) => {
  await openReport('monitor', impact)

  expect(screen.getByText(label).parent).toHaveTextContent(label + expectedValue)
})

it.each([
  [{}, 'Unknown: anyone hurt, production, expected recovery, affected parts, days of stock'],
  [{ hasInjuries: false, stockCoverDays: 0 }, 'Unknown: production, expected recovery, affected parts'],
])('lists the questions that %j leaves unanswered', async (impact, expectedText) => {
  await openReport('monitor', impact)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it.each([
  [{ hasInjuries: true }, 'Injuries'],
  [{ productionStatus: 'stopped' }, 'Production stopped'],
] as const)('flags %j as "%s"', async (impact, expectedFlag) => {
  await openReport('monitor', impact)

  expect(screen.getByText(expectedFlag)).toBeOnTheScreen()
})

describe('Call the reporter', () => {
  it("dials the reporter's number", async () => {
    const { device } = await openReport('monitor', { supplierPhoneNumber: '+66 2 555 0142' })

    await pressButton('Call the reporter')

    expect(device.links.openUrl).toHaveBeenCalledWith('tel:+6625550142')
  })

  it.each([
    ['monitor', null],
    ['supplier', '+66 2 555 0142'],
  ] as const)('is hidden for role=%s and supplierPhoneNumber=%s', async (role, supplierPhoneNumber) => {
    await openReport(role, { supplierPhoneNumber })

    expect(queryButton('Call the reporter')).not.toBeOnTheScreen()
  })
})
