import path from 'node:path'

import { SAMPLE_FILES_DIRECTORY } from './config'

export type SampleFile = {
  name: string
  path: string
}

/** Built by dev/database/sample_files.py when the stack starts. */
export const SAMPLE_FILES = {
  firePhoto: getSampleFile('Roof fire.jpg'),
  smokePhoto: getSampleFile('Smoke over the plant.jpg'),
  pdf: getSampleFile('Evacuation log.pdf'),
  spreadsheet: getSampleFile('Stock cover.xlsx'),
}

function getSampleFile(name: string): SampleFile {
  return { name, path: path.join(SAMPLE_FILES_DIRECTORY, name) }
}
