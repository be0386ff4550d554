import { draftActions, selectDrafts } from '@/features/drafts/draftsSlice'

import { openDraft } from './openDraft'
import { buildReportDraft } from '../../support/factories'
import { flushPromises, startStore } from '../../support/startStore'

it('drops an unedited draft at launch', async () => {
  const fixture = await openDraft(buildReportDraft({ isEdited: false }))

  expect(selectDrafts((await startStore(fixture)).getState())).toEqual([])
})

it('does not overwrite stored drafts at a launch that cannot read them', async () => {
  const fixture = await openDraft()
  const localStore = {
    ...fixture.device.localStore,
    getItem: jest.fn().mockRejectedValue(new Error('Database is locked')),
  }

  await startStore({ ...fixture, device: { ...fixture.device, localStore } })

  expect(selectDrafts((await startStore(fixture)).getState())).toEqual([fixture.draft])
})

it('keeps the drafts that were unreadable at launch when a new one is saved', async () => {
  const fixture = await openDraft()
  const getItem = jest.fn().mockRejectedValue(new Error('Database is locked'))
  const localStore = { ...fixture.device.localStore, getItem }
  const store = await startStore({ ...fixture, device: { ...fixture.device, localStore } })
  getItem.mockImplementation(fixture.device.localStore.getItem)
  const newDraft = buildReportDraft()

  store.dispatch(draftActions.draftOpened(newDraft))
  await flushPromises()

  expect(selectDrafts((await startStore(fixture)).getState())).toEqual([newDraft, fixture.draft])
})
