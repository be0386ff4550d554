import { screen } from '@testing-library/react-native'

import { createAppStorage } from '@/storage/appStorage'

import { buildPickedFile, DESCRIPTION, PASSWORD } from '../../../support/factories'
import { createServices, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { fillFields, pressButton, pressControl, queryButton, renderApp, restartApp } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture()
  fixture.device.filePicker.pickDocuments.mockResolvedValueOnce([buildPickedFile()])
  await renderApp(fixture)
  await pressButton('New report')
  await fillFields({ Description: DESCRIPTION })
  await pressButton('Document')
  await restartApp(fixture)
})

async function deleteAccount(password: string) {
  await pressControl('tab', 'Profile')
  await pressButton(/Delete my account/)
  await fillFields({ Password: password })
  await pressButton('Delete for good')
}

const loadDrafts = () => createAppStorage(createServices(fixture)).getDrafts(fixture.user.id).load()

describe('with the correct password', () => {
  beforeEach(() => deleteAccount(PASSWORD))

  it('deletes the account and returns to Sign-in', () => {
    expect(fixture.api.database.users).toEqual([])
    expect(queryButton('Sign in')).toBeOnTheScreen()
  })

  it('removes the draft and its file', async () => {
    expect(await loadDrafts()).toBeNull()
    expect(fixture.device.draftFileStore.paths.size).toBe(0)
  })
})

describe('with a wrong password', () => {
  beforeEach(() => deleteAccount('wrong password'))

  it('shows the error', () => {
    expect(screen.getByText('This password is incorrect.')).toBeOnTheScreen()
  })

  it('keeps the draft and its file', async () => {
    expect(await loadDrafts()).toHaveLength(1)
    expect(fixture.device.draftFileStore.paths.size).toBe(1)
  })
})
