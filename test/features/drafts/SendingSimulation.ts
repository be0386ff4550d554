import { signOut } from '@/features/auth/sessionThunks'
import { draftActions } from '@/features/drafts/draftsSlice'
import { queueDraft, sendWithDeferredAttachments } from '@/features/drafts/outbox'
import { pickAttachments } from '@/features/drafts/pickAttachments'
import { submitDraft, withdrawDraft } from '@/features/drafts/submitDraft'
import type { User } from '@/services/api/types'
import { createStore } from '@/store/createStore'
import { startApp } from '@/store/startApp'

import {
  failConnection,
  failWithServerError,
  loseResponse,
  stallRequest,
  type Interceptor,
} from '../../support/api/interceptors'
import { buildPickedFile, buildReportDraft } from '../../support/factories'
import { addUser, createFixture, createServices } from '../../support/fixture'
import { flushPromises, signInToStore } from '../../support/startStore'

const LATENCY_MS = 500

const REQUEST_OUTCOMES = {
  succeed: async (forwardRequest) => forwardRequest(),
  loseResponse,
  failConnection,
  failWithServerError,
  stallRequest,
} satisfies Record<string, Interceptor>

const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS))

/** One report on one device, whose requests take long enough to be interrupted before or after the server sees them. */
export class SendingSimulation {
  readonly fixture = createFixture()
  /** Files that were uploaded again after the app had received their confirmation. */
  readonly repeatedFileNames: string[] = []
  store = createStore(createServices(this.fixture))
  private stopApp = this.store.dispatch(startApp())
  private readonly draft = buildReportDraft()
  private readonly confirmedFileNames = new Set<string>()

  async prepareDraft(fileNames: string[]) {
    await flushPromises()
    await this.signIn(this.fixture.user)
    this.store.dispatch(draftActions.draftOpened(this.draft))
    this.fixture.device.filePicker.pickDocuments.mockResolvedValue(
      fileNames.map((fileName) => buildPickedFile({ fileName })),
    )
    await this.store.dispatch(pickAttachments({ draftId: this.draft.id, source: 'document' }))
  }

  createInterceptor(outcome: keyof typeof REQUEST_OUTCOMES): Interceptor {
    return async (forwardRequest, config) => {
      const fileName = config.url === '/files' && String(config.data.get('fileName'))
      if (fileName && this.confirmedFileNames.has(fileName)) this.repeatedFileNames.push(fileName)
      await waitForLatency()
      const response = await REQUEST_OUTCOMES[outcome](forwardRequest, config)
      await waitForLatency()
      if (fileName && response.status === 201 && !config.signal?.aborted) this.confirmedFileNames.add(fileName)
      return response
    }
  }

  submit() {
    this.store.dispatch(submitDraft(this.draft.id))
  }

  queue() {
    this.store.dispatch(queueDraft(this.draft.id))
  }

  deferAttachments() {
    this.store.dispatch(sendWithDeferredAttachments(this.draft.id))
  }

  withdraw() {
    this.store.dispatch(withdrawDraft(this.draft.id))
  }

  toggleNetwork() {
    const { connectivity } = this.fixture.device
    connectivity.setIsOnline(!connectivity.isOnline)
  }

  async restartApp() {
    // Without its timers and subscriptions, the old store receives no response and runs no further code.
    this.stopApp()
    jest.clearAllTimers()
    this.store = createStore(createServices(this.fixture))
    this.stopApp = this.store.dispatch(startApp())
    await flushPromises()
  }

  async switchUserAndReturn() {
    await this.store.dispatch(signOut())
    await this.signIn(addUser(this.fixture))
    await jest.advanceTimersByTimeAsync(10 * LATENCY_MS)
    await this.signOutAndIn()
  }

  async signOutAndIn() {
    await this.store.dispatch(signOut())
    await this.signIn(this.fixture.user)
  }

  private signIn(user: User) {
    return signInToStore(this.store, { ...this.fixture, user })
  }
}
