import { getLocalFileName } from '@/features/attachments/localFileName'

it.each([
  ['keeps any script', '火災報告.pdf', '火災報告.pdf'],
  ['keeps an uppercase extension', 'PLAN.PDF', 'PLAN.PDF'],
  ["adds the true type's extension", 'plan.jpg', 'plan.jpg.pdf'],
  ['replaces path separators', '../a\\b.pdf', '.._a_b.pdf'],
  ['replaces control characters', 'a\nb.pdf', 'a_b.pdf'],
  ['truncates to 255 bytes', `${'火'.repeat(100)}.pdf`, `${'火'.repeat(83)}.pdf`],
])('%s', (_name, fileName, expectedFileName) => {
  expect(getLocalFileName({ fileName, mimeType: 'application/pdf' })).toBe(expectedFileName)
})
