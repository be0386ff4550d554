import { createTelUrl, isPhoneNumber } from '@/utils/phoneNumber'

it.each([
  ['+44 (0)20 7946-0000', true],
  ['＋８１ ３ ５５５０', true],
  ['1234', false],
  ['12345 ext', false],
])('isPhoneNumber("%s") is %s', (text, expected) => {
  expect(isPhoneNumber(text)).toBe(expected)
})

it.each([
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(0)20 7946-0000', 'tel:02079460000'],
])('createTelUrl("%s") is %s', (phoneNumber, expectedUrl) => {
  expect(createTelUrl(phoneNumber)).toBe(expectedUrl)
})
