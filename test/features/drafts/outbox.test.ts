import { syncSession } from '@/features/auth/sessionThunks'
import { draftActions, selectDrafts } from '@/features/drafts/draftsSlice'
import { removeDraft } from '@/features/drafts/draftThunks'
import { queueDraft, sendWithDeferredAttachments } from '@/features/drafts/outbox'
import { submitDraft, withdrawDraft } from '@/features/drafts/submitDraft'
import { appBackgrounded, appForegrounded } from '@/store/connectivitySlice'
import type { AppThunk } from '@/store/createStore'

import { openDraft, type DraftFixture } from './openDraft'
import {
  delayResponse,
  failConnection,
  failWithError,
  failWithServerError,
  failWithTimeout,
  loseResponse,
  stallRequest,
} from '../../support/api/interceptors'
import { buildPickedFile } from '../../support/factories'
import { flushPromises, startStore } from '../../support/startStore'

const FILE_NAMES = ['a.pdf', 'b.pdf', 'c.pdf']

let fixture: DraftFixture
let draftId: string

beforeEach(async () => {
  fixture = await openDraft()
  draftId = fixture.draft.id
  for (const fileName of FILE_NAMES) await fixture.pickFiles('document', [buildPickedFile({ fileName })])
})

const getDrafts = () => selectDrafts(fixture.store.getState())
const countCreateRequests = () => fixture.api.countRequests('POST /reports')

function getFileNamesByRecord() {
  return fixture.api.database.reports
    .flatMap((report) => [report, ...report.updates.filter(({ kind }) => kind === 'reply')])
    .map(({ attachments }) => attachments.map(({ fileName }) => fileName))
}

async function runThunk(createThunk: (draftId: string) => AppThunk<unknown>) {
  fixture.store.dispatch(createThunk(draftId))
  await flushPromises()
}

describe.each([
  ['a 500', failWithServerError],
  ['a 413', failWithError(413, 'request_too_large')],
  ['a timeout', failWithTimeout],
])('a plain Submit that meets %s', (_name, interceptor) => {
  beforeEach(async () => {
    fixture.api.interceptNext('POST /reports', interceptor)
    await runThunk(submitDraft)
  })

  it('keeps the draft and its files', () => {
    expect(getDrafts()).toMatchObject([{ values: fixture.draft.values }])
    expect(fixture.device.draftFileStore.paths.size).toBe(FILE_NAMES.length)
  })

  it('does not retry by itself', async () => {
    fixture.store.dispatch(appForegrounded())
    await jest.advanceTimersByTimeAsync(60_000)

    expect(countCreateRequests()).toBe(1)
  })
})

describe('a queued report', () => {
  it.each([
    ['reconnect', () => [false, true].forEach((isOnline) => fixture.device.connectivity.setIsOnline(isOnline))],
    ['foreground', () => fixture.store.dispatch(appForegrounded())],
    ['launch', () => startStore(fixture)],
  ])('is sent on %s', async (_name, triggerRetry) => {
    fixture.api.interceptNext('POST /reports', failConnection)
    await runThunk(queueDraft)

    await triggerRetry()
    await flushPromises()

    expect(getFileNamesByRecord()).toEqual([FILE_NAMES])
  })

  it('doubles the retry delay up to 30 seconds', async () => {
    fixture.api.interceptNext('POST /reports', ...Array(6).fill(failConnection))
    await runThunk(queueDraft)

    for (const [retryIndex, delaySeconds] of [2, 4, 8, 16, 30, 30].entries()) {
      await jest.advanceTimersByTimeAsync(delaySeconds * 1000 - 1)
      expect(countCreateRequests()).toBe(retryIndex + 1)
      await jest.advanceTimersByTimeAsync(1)
      expect(countCreateRequests()).toBe(retryIndex + 2)
    }
  })

  it('counts the retry delay from the end of a request that timed out', async () => {
    fixture.api.interceptNext('POST /reports', stallRequest)
    await runThunk(queueDraft)

    await jest.advanceTimersByTimeAsync(31_000)
    expect(countCreateRequests()).toBe(1)
    await jest.advanceTimersByTimeAsync(1000)
    expect(countCreateRequests()).toBe(2)
  })

  it('is sent once the server has corrected a device clock that jumped two days ahead', async () => {
    const clockErrorMs = 48 * 60 * 60_000
    fixture.device.connectivity.setIsOnline(false)
    await runThunk(queueDraft)
    jest.setSystemTime(Date.now() + clockErrorMs)
    fixture.api.clockOffsetMs = -clockErrorMs

    fixture.device.connectivity.setIsOnline(true)
    await flushPromises()

    expect(getFileNamesByRecord()).toEqual([FILE_NAMES])
  })

  it('is not retried after a permanent refusal', async () => {
    fixture.api.interceptNext('POST /reports', failWithError(422, 'validation_error'))
    await runThunk(queueDraft)

    await jest.advanceTimersByTimeAsync(60_000)

    expect(getDrafts()).toMatchObject([{ queuedAt: null, refusal: { code: 'validation_error' } }])
  })
})

describe('"files follow" during the second upload', () => {
  const expectedFileNames = [['a.pdf'], ['b.pdf', 'c.pdf']]
  const stalledUpload = jest.fn(stallRequest)

  beforeEach(async () => {
    fixture.api.interceptNext('POST /files', delayResponse(10), stalledUpload)
    await runThunk(submitDraft)
    await jest.advanceTimersByTimeAsync(10)
  })

  it('aborts that upload', async () => {
    await runThunk(sendWithDeferredAttachments)

    expect(stalledUpload.mock.lastCall?.[1].signal?.aborted).toBe(true)
  })

  it('sends the first file with the report and the others as one reply', async () => {
    await runThunk(sendWithDeferredAttachments)

    expect(getFileNamesByRecord()).toEqual(expectedFileNames)
  })

  it('delivers the files after staff have closed the report', async () => {
    fixture.api.interceptNext('POST /files', delayResponse(1000))
    await runThunk(sendWithDeferredAttachments)

    fixture.api.database.reports[0]!.status = 'closed'
    await jest.advanceTimersByTimeAsync(1000)

    expect(getFileNamesByRecord()).toEqual(expectedFileNames)
  })

  it('returns only a refused file to the user', async () => {
    fixture.api.interceptNext('POST /files', failWithError(415, 'unsupported_file_type'))

    await runThunk(sendWithDeferredAttachments)

    expect(getFileNamesByRecord()).toEqual([['a.pdf'], ['c.pdf']])
    expect(getDrafts()).toMatchObject([
      { attachments: [{ fileName: 'b.pdf' }], refusal: { code: 'unsupported_file_type' } },
    ])
  })

  describe('when the report is withdrawn after a lost response', () => {
    beforeEach(async () => {
      fixture.api.interceptNext('POST /reports', loseResponse)
      await runThunk(sendWithDeferredAttachments)
      await runThunk(withdrawDraft)
    })

    it('completes on Submit', async () => {
      await runThunk(submitDraft)

      expect(getFileNamesByRecord()).toEqual(expectedFileNames)
      expect(getDrafts()).toEqual([])
    })

    it('delivers the files although edited text is refused', async () => {
      const values = { ...fixture.draft.values, description: 'The fire has reached the warehouse' }
      fixture.store.dispatch(draftActions.valuesChanged({ draftId, values }))

      await runThunk(submitDraft)

      expect(getFileNamesByRecord()).toEqual(expectedFileNames)
      expect(getDrafts()).toMatchObject([{ values }])
    })

    it('deletes the deferred files on discard', async () => {
      await runThunk(removeDraft)

      expect(fixture.device.draftFileStore.paths.size).toBe(0)
    })
  })
})

describe('the reminder', () => {
  const getReminderTitle = () => fixture.device.pushGateway.reminderTitle

  it('is not posted for a draft that is still being written', () => {
    fixture.store.dispatch(appBackgrounded())

    expect(getReminderTitle()).toBeNull()
  })

  it('is not posted for a report whose author has become a monitor', async () => {
    fixture.api.interceptNext('POST /reports', failConnection)
    await runThunk(queueDraft)
    fixture.user.role = 'monitor'
    await fixture.store.dispatch(syncSession())

    fixture.store.dispatch(appBackgrounded())

    expect(getReminderTitle()).toBeNull()
  })

  describe('after the user leaves with a queued report', () => {
    beforeEach(async () => {
      fixture.api.interceptNext('POST /reports', failConnection, failConnection)
      await runThunk(queueDraft)
      fixture.store.dispatch(appBackgrounded())
    })

    it('is posted', () => {
      expect(getReminderTitle()).toBe('Your report has not been sent')
    })

    it.each([
      ['on foreground', () => fixture.store.dispatch(appForegrounded())],
      ['on launch', () => startStore(fixture)],
      ['once the report is sent', () => jest.advanceTimersByTimeAsync(6000)],
    ])('is dismissed %s', async (_name, triggerDismissal) => {
      await triggerDismissal()

      expect(getReminderTitle()).toBeNull()
    })
  })
})
