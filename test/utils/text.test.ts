import { getInitials } from '@/utils/text'

it.each([
  ['Ana María Kovač', 'AK'],
  ['madonna', 'M'],
  ['เกศินี ใจดี', 'กจ'],
  ['𠮷田 花子', '𠮷花'],
])('abbreviates %s as %s', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials)
})
