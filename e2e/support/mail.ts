import { expect } from '@playwright/test'

import { MAIL_SINK_URL } from './config'

const CODE_PATTERN = /^\d{8}$/m

type MailMessage = {
  to: string[]
  subject: string
  text: string
}

/** Lists the messages sent to `address` since the run started, oldest first. Use it with `expect.poll`. */
async function listMailMessages(address: string): Promise<MailMessage[]> {
  const response = await fetch(`${MAIL_SINK_URL}/messages?to=${encodeURIComponent(address)}`)
  if (!response.ok) {
    throw new Error(`The mail sink returned status=${response.status} for address=${address}`)
  }
  return response.json()
}

/** Waits until `address` has received a code, and returns the newest. Use an address that no other test uses. */
export async function waitForEmailCode(address: string): Promise<string> {
  let code = ''
  await expect(async () => {
    const messages = await listMailMessages(address)
    code = messages.flatMap((message) => message.text.match(CODE_PATTERN) ?? []).at(-1) ?? ''
    expect(code, `the code sent to address=${address}`).not.toBe('')
  }).toPass()
  return code
}
