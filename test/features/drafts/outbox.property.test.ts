import * as fc from 'fast-check'

import { selectDrafts } from '@/features/drafts/draftsSlice'

import { SendingSimulation } from './SendingSimulation'

const SEED = 20270108
const SEQUENCE_COUNT = 500
const TEST_TIMEOUT_MS = 180_000
const SETTLING_DURATION_MS = 20 * 60_000
// Exceeds the requests of any sequence, so that every upload passes an interceptor.
const SUCCESSES = Array<'succeed'>(50).fill('succeed')

const outcomes = fc.array(
  fc.constantFrom('succeed', 'loseResponse', 'failConnection', 'failWithServerError', 'stallRequest'),
  { maxLength: 4 },
)
const step = fc.record({
  delayMs: fc.constantFrom(0, 250, 750, 1250, 2500, 35_000),
  action: fc.constantFrom(
    'submit',
    'queue',
    'deferAttachments',
    'withdraw',
    'toggleNetwork',
    'restartApp',
    'signOutAndIn',
    'switchUserAndReturn',
  ),
})
const sequence = fc.record({
  fileNames: fc.subarray(['a.pdf', 'b.pdf', 'c.pdf']),
  firstActions: fc.constantFrom(['submit'], ['queue'], ['submit', 'deferAttachments']),
  steps: fc.array(step, { minLength: 1, maxLength: 10 }),
  outcomesByRoute: fc.record({
    'POST /files': outcomes,
    'POST /reports': outcomes,
    'POST /reports/:id/replies': outcomes,
  }),
})

it(
  'ends every sequence with exactly one report and each file once',
  async () => {
    const property = fc.asyncProperty(sequence, async ({ fileNames, firstActions, steps, outcomesByRoute }) => {
      jest.clearAllTimers()
      const simulation = new SendingSimulation()
      const { api, device, user } = simulation.fixture
      await simulation.prepareDraft(fileNames)
      for (const routeName of ['POST /files', 'POST /reports', 'POST /reports/:id/replies'] as const) {
        const routeOutcomes = [...outcomesByRoute[routeName], ...SUCCESSES]
        api.interceptNext(routeName, ...routeOutcomes.map((outcome) => simulation.createInterceptor(outcome)))
      }

      for (const action of firstActions) simulation[action]()
      for (const { delayMs, action } of steps) {
        await jest.advanceTimersByTimeAsync(delayMs)
        await simulation[action]()
      }
      device.connectivity.setIsOnline(true)
      // The user submits again only what is outside the outbox.
      for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
        await jest.advanceTimersByTimeAsync(SETTLING_DURATION_MS)
        if (selectDrafts(simulation.store.getState()).every(({ queuedAt }) => queuedAt !== null)) break
        simulation.submit()
      }

      const records = api.database.reports.flatMap((report) => [report, ...report.updates])
      expect(api.database.reports).toMatchObject([{ supplierId: user.id }])
      expect(records.flatMap(({ attachments }) => attachments.map(({ fileName }) => fileName)).sort()).toEqual(
        fileNames,
      )
      expect(api.database.reports[0]?.updates.filter(({ kind }) => kind === 'reply').length).toBeLessThanOrEqual(1)
      expect(simulation.repeatedFileNames).toEqual([])
      expect(selectDrafts(simulation.store.getState())).toEqual([])
      expect(device.draftFileStore.paths.size).toBe(0)
    })

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT })
  },
  TEST_TIMEOUT_MS,
)
