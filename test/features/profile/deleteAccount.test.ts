import { selectUser } from '@/features/auth/sessionSlice'
import { syncSession } from '@/features/auth/sessionThunks'
import { deleteAccount } from '@/features/profile/deleteAccount'
import { createAppStorage } from '@/storage/appStorage'

import { delayResponse, failConnection } from '../../support/api/interceptors'
import { buildPickedFile, PASSWORD } from '../../support/factories'
import { addUser, createServices } from '../../support/fixture'
import { flushPromises, signInToStore } from '../../support/startStore'
import { openDraft, type DraftFixture } from '../drafts/openDraft'

const RESPONSE_DELAY_MS = 5000

let fixture: DraftFixture

beforeEach(async () => {
  fixture = await openDraft()
  await fixture.pickFiles('document', [buildPickedFile()])
})

const loadDrafts = () => createAppStorage(createServices(fixture)).getDrafts(fixture.user.id).load()

async function startDeletion() {
  fixture.store.dispatch(deleteAccount({ password: PASSWORD })).catch(() => undefined)
  await flushPromises()
}

it('resolves although it ends its own session', async () => {
  await expect(fixture.store.dispatch(deleteAccount({ password: PASSWORD }))).resolves.toBeUndefined()
})

describe('a confirmation that arrives after another request has ended the session', () => {
  beforeEach(async () => {
    fixture.api.interceptNext('POST /me/deletion', delayResponse(RESPONSE_DELAY_MS))
    await startDeletion()
    await fixture.store.dispatch(syncSession())
  })

  it('removes the draft and its file', async () => {
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS)

    expect(await loadDrafts()).toBeNull()
    expect(fixture.device.draftFileStore.paths.size).toBe(0)
  })

  it('leaves the next user signed in', async () => {
    const user = addUser(fixture)
    await signInToStore(fixture.store, { ...fixture, user })

    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS)

    expect(selectUser(fixture.store.getState())).toEqual(user)
  })
})

it('keeps the draft when the session is revoked after a request that never arrived', async () => {
  fixture.api.interceptNext('POST /me/deletion', failConnection)
  await startDeletion()
  fixture.api.expireAccessTokens()
  fixture.api.database.usersByRefreshToken.clear()

  await fixture.store.dispatch(syncSession())

  expect(await loadDrafts()).toHaveLength(1)
})
