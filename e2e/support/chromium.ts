import { existsSync } from 'node:fs'
import path from 'node:path'

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '').split(path.delimiter).map((directory) => path.join(directory, 'chromium'))
  const executablePath = process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate))
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install Chromium, or set CHROMIUM_PATH.')
  }
  return executablePath
}
