import { draftActions, selectDrafts } from '@/features/drafts/draftsSlice'
import { appBackgrounded, appForegrounded } from '@/store/connectivitySlice'

import { openDraft } from './openDraft'
import { buildReportDraft, NOW } from '../../support/factories'
import { createSignedInFixture, type Fixture } from '../../support/fixture'
import { flushPromises, startStore } from '../../support/startStore'

async function startWithLockedStorage(fixture: Fixture) {
  const getItem = jest.fn().mockRejectedValue(new Error('Database is locked'))
  const localStore = { ...fixture.device.localStore, getItem }
  const store = await startStore({ ...fixture, device: { ...fixture.device, localStore } })
  return { store, unlockStorage: () => getItem.mockImplementation(fixture.device.localStore.getItem) }
}

it('drops an unedited draft at launch', async () => {
  const fixture = await openDraft(buildReportDraft({ isEdited: false }))

  expect(selectDrafts((await startStore(fixture)).getState())).toEqual([])
})

it('does not overwrite stored drafts at a launch that cannot read them', async () => {
  const fixture = await openDraft()

  await startWithLockedStorage(fixture)

  expect(selectDrafts((await startStore(fixture)).getState())).toEqual([fixture.draft])
})

it('keeps the drafts that were unreadable at launch when a new one is saved', async () => {
  const fixture = await openDraft()
  const { store, unlockStorage } = await startWithLockedStorage(fixture)
  unlockStorage()
  const newDraft = buildReportDraft()

  store.dispatch(draftActions.draftOpened(newDraft))
  await flushPromises()

  expect(selectDrafts((await startStore(fixture)).getState())).toEqual([newDraft, fixture.draft])
})

it('sends a queued report that was unreadable at launch on foreground', async () => {
  const fixture = await openDraft(buildReportDraft({ queuedAt: NOW }))
  const { store, unlockStorage } = await startWithLockedStorage(fixture)
  unlockStorage()

  store.dispatch(appForegrounded())
  await flushPromises()

  expect(fixture.api.database.reports).toHaveLength(1)
})

it.each([
  ['foreground', appForegrounded],
  ['background', appBackgrounded],
])('repeats a failed save on %s', async (_name, createAction) => {
  const fixture = await createSignedInFixture()
  const store = await startStore(fixture)
  const draft = buildReportDraft()
  fixture.device.localStore.setItem.mockRejectedValueOnce(new Error('Disk is full'))
  store.dispatch(draftActions.draftOpened(draft))
  await flushPromises()

  store.dispatch(createAction())
  await flushPromises()

  expect(selectDrafts((await startStore(fixture)).getState())).toEqual([draft])
})
