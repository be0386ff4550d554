import { screen } from '@testing-library/react-native'

import { NOW } from '../../../support/factories'
import { addReport, createSignedInFixture } from '../../../support/fixture'
import { renderApp } from '../../../support/renderApp'

const FLAGS = ['Injuries', 'Production stopped', 'Not acknowledged']

it.each([
  [{ hasInjuries: true }, ['Injuries']],
  [{ productionStatus: 'stopped' }, ['Production stopped']],
  [{ acknowledgedAt: null }, ['Not acknowledged']],
  [{ hasInjuries: false, productionStatus: 'reduced' }, []],
] as const)('flags a staff card with %j as %j', async (overrides, expectedFlags) => {
  const fixture = await createSignedInFixture({ role: 'monitor' })
  addReport(fixture, { acknowledgedAt: NOW, ...overrides })

  await renderApp(fixture)

  expect(FLAGS.filter((flag) => screen.queryByText(flag))).toEqual(expectedFlags)
})
