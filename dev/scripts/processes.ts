import { PassThrough } from 'node:stream'

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently'

/** Runs the processes until one of them exits or a signal arrives, then stops all of them. */
export async function runProcesses(processes: ConcurrentlyCommandInput[]): Promise<void> {
  const outputStream = new PassThrough()
  outputStream.pipe(process.stdout)
  // On Ctrl-C a gunicorn worker is signalled by the terminal and by its master, and logs a spurious traceback.
  process.once('SIGINT', () => outputStream.unpipe(process.stdout))

  const { result } = concurrently(processes, {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    prefixColors: ['auto'],
    outputStream,
  })
  await result.catch(() => {
    throw new Error('A process exited. Its output is above.')
  })
}

/** Runs a script's entry function, and reports a failure without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message)
    process.exit(1)
  })
}
