import { signOut } from '@/features/auth/sessionThunks'
import { draftActions, selectAttachments, selectDrafts } from '@/features/drafts/draftsSlice'
import { selectSubmission } from '@/features/drafts/submissionsSlice'
import {
  cancelSubmission,
  retryUpload,
  skipUpload,
  submitAsNewRecord,
  submitDraft,
} from '@/features/drafts/submitDraft'

import { openDraft, type DraftFixture } from './openDraft'
import {
  delayResponse,
  failConnection,
  failWithError,
  failWithServerError,
  failWithTimeout,
  loseResponse,
  respondFromProxy,
  stallRequest,
  throttleUpload,
} from '../../support/api/interceptors'
import { buildPickedFile } from '../../support/factories'
import { flushPromises, startStore } from '../../support/startStore'

const FILE_NAMES = ['plan.pdf', '火災報告.xlsx']

let fixture: DraftFixture
let draftId: string
let firstLocalPath: string

beforeEach(async () => {
  fixture = await openDraft()
  draftId = fixture.draft.id
  await fixture.pickFiles(
    'document',
    FILE_NAMES.map((fileName) => buildPickedFile({ fileName })),
  )
  firstLocalPath = selectAttachments(fixture.store.getState(), draftId)[0]!.localPath
})

const getSubmission = () => selectSubmission(fixture.store.getState(), draftId)
const getFileNamesByReport = () =>
  fixture.api.database.reports.map(({ attachments }) => attachments.map(({ fileName }) => fileName))

async function startSubmission(store = fixture.store) {
  store.dispatch(submitDraft(draftId))
  await flushPromises()
}

it('creates the report with its files in order', async () => {
  await startSubmission()

  expect(getFileNamesByReport()).toEqual([FILE_NAMES])
})

it('deletes the sent draft and its files', async () => {
  await startSubmission()

  expect(selectDrafts((await startStore(fixture)).getState())).toEqual([])
  expect(fixture.device.draftFileStore.paths.size).toBe(0)
})

it('ignores a second tap', async () => {
  await Promise.all([startSubmission(), startSubmission()])

  expect(fixture.api.countRequests('POST /files')).toBe(2)
  expect(fixture.api.countRequests('POST /reports')).toBe(1)
})

describe.each(['POST /files', 'POST /reports'] as const)('when %s fails', (routeName) => {
  it.each([
    ['a 500', failWithServerError],
    ['a 413', failWithError(413, 'request_too_large')],
    ['a timeout', failWithTimeout],
    ['a lost response', loseResponse],
    ["a captive portal's HTML 200", respondFromProxy(200)],
    ["a captive portal's empty 200", respondFromProxy(200, '')],
    ["a captive portal's 204", respondFromProxy(204, '')],
    ["a captive portal's JSON 200", respondFromProxy(200, '{"captive":true}')],
  ])('files one complete report after %s and a restart', async (_name, interceptor) => {
    fixture.api.interceptNext(routeName, interceptor)
    await startSubmission()
    expect(getSubmission().phase).not.toBe('sent')

    await startSubmission(await startStore(fixture))

    expect(getFileNamesByReport()).toEqual([FILE_NAMES])
  })
})

describe('after one upload fails', () => {
  beforeEach(async () => {
    fixture.api.interceptNext('POST /files', failConnection)
    await startSubmission()
  })

  it('does not create the report', () => {
    expect(getSubmission().phase).toBe('uploadFailed')
    expect(getFileNamesByReport()).toEqual([])
  })

  it('uploads only that file on retry', async () => {
    await fixture.store.dispatch(retryUpload(draftId, firstLocalPath))

    expect(fixture.api.countRequests('POST /files')).toBe(3)
    expect(getFileNamesByReport()).toEqual([FILE_NAMES])
  })

  it('creates the report without that file when it is skipped', async () => {
    await fixture.store.dispatch(skipUpload(draftId, firstLocalPath))

    expect(getFileNamesByReport()).toEqual([['火災報告.xlsx']])
  })
})

it('uploads expired files again', async () => {
  fixture.api.interceptNext('POST /reports', failConnection)
  await startSubmission()
  fixture.api.database.uploads.clear()

  await startSubmission()

  expect(getFileNamesByReport()).toEqual([FILE_NAMES])
})

describe('a draft that is edited after a lost response', () => {
  const description = 'The fire has reached the warehouse'

  beforeEach(async () => {
    fixture.api.interceptNext('POST /reports', loseResponse)
    await startSubmission()
    fixture.store.dispatch(draftActions.valuesChanged({ draftId, values: { ...fixture.draft.values, description } }))
    await startSubmission()
  })

  it('keeps its edits on content_mismatch', () => {
    expect(getSubmission().error?.code).toBe('content_mismatch')
    expect(selectDrafts(fixture.store.getState())).toMatchObject([{ values: { description } }])
  })

  it('can be sent as a new report with its files', async () => {
    await fixture.store.dispatch(submitAsNewRecord(draftId))

    expect(getFileNamesByReport()).toEqual([FILE_NAMES, FILE_NAMES])
  })
})

it.each([
  ['cancellation', () => fixture.store.dispatch(cancelSubmission(draftId))],
  ['sign-out', () => fixture.store.dispatch(signOut())],
])('sends nothing more after %s during an upload', async (_name, interruptSubmission) => {
  fixture.api.interceptNext('POST /files', delayResponse(5000))
  await startSubmission()

  await interruptSubmission()
  await jest.advanceTimersByTimeAsync(5000)

  expect(fixture.api.countRequests('POST /files')).toBe(1)
  expect(getFileNamesByReport()).toEqual([])
})

it('cannot be cancelled while the report is being created', async () => {
  fixture.api.interceptNext('POST /reports', delayResponse(5000))
  await startSubmission()

  fixture.store.dispatch(cancelSubmission(draftId))
  await jest.advanceTimersByTimeAsync(5000)

  expect(getSubmission().phase).toBe('sent')
})

it('completes at 50 kbit/s although the access token expires meanwhile', async () => {
  const slowLink = throttleUpload({ sizeBytes: 6_000_000, bitsPerSecond: 50_000 })
  fixture.api.interceptNext('POST /files', slowLink, slowLink)
  await startSubmission()

  await jest.advanceTimersByTimeAsync(15 * 60_000)
  fixture.api.expireAccessTokens()
  await jest.advanceTimersByTimeAsync(18 * 60_000)

  expect(getFileNamesByReport()).toEqual([FILE_NAMES])
})

it('times out an upload that makes no progress', async () => {
  fixture.api.interceptNext('POST /files', stallRequest)
  await startSubmission()

  await jest.advanceTimersByTimeAsync(31_000)

  expect(getSubmission().uploads[firstLocalPath]).toMatchObject({ status: 'failed', error: { code: 'timeout' } })
})
