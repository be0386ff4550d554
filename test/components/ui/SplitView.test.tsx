import { screen } from '@testing-library/react-native'

import { addReport, createSignedInFixture, type Fixture } from '../../support/fixture'
import {
  openFirstReport,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  runAndRender,
  setWindowSize,
  WINDOW_SIZES,
} from '../../support/renderApp'

beforeEach(() => setWindowSize(WINDOW_SIZES.tabletLandscape))

it.each([
  ['My Reports', 'supplier', /INC-1001/, 'Timeline'],
  ['Incidents', 'monitor', /INC-1001/, 'Timeline'],
  ['Users', 'admin', /@example\.com/, 'Edit User'],
] as const)('shows %s beside the detail', async (tabName, role, cardName, detailText) => {
  const fixture = await createSignedInFixture({ role })
  addReport(fixture)
  await renderApp(fixture)
  await pressControl('tab', tabName)

  await pressButton(cardName)

  expect(queryButton(cardName)).toBeOnTheScreen()
  expect(screen.getByText(detailText)).toBeOnTheScreen()
})

describe('a detail that covers its list after a rotation', () => {
  let fixture: Fixture

  beforeEach(async () => {
    fixture = await createSignedInFixture()
    addReport(fixture)
    await openFirstReport(fixture)
    await setWindowSize(WINDOW_SIZES.tabletPortrait)
  })

  it.each([
    ['Back', () => pressButton('Back')],
    ["Android's back button", () => runAndRender(() => fixture.device.backButton.press())],
  ])('closes with %s', async (_name, goBack) => {
    await goBack()

    expect(screen.queryByText('Timeline')).not.toBeOnTheScreen()
  })
})

describe('a selection in Incidents, after a rotation on the Dashboard', () => {
  beforeEach(async () => {
    const fixture = await createSignedInFixture({ role: 'monitor' })
    addReport(fixture)
    await renderApp(fixture)
    await pressButton(/^Open:/)
    await pressButton(/INC-1001/)
    await pressControl('tab', 'Dashboard')
    await setWindowSize(WINDOW_SIZES.tabletPortrait)
  })

  it('does not cover the list that a tile opens', async () => {
    await pressButton(/^Open:/)

    expect(screen.queryByText('Timeline')).not.toBeOnTheScreen()
  })

  it('is kept when its tab is reopened', async () => {
    await pressControl('tab', 'Incidents')

    expect(screen.getByText('Timeline')).toBeOnTheScreen()
  })
})
