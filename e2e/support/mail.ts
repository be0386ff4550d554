import { MAIL_SINK_URL } from './config'

export interface MailMessage {
  to: string[]
  subject: string
  text: string
}

/** Lists the messages sent to `address` since the run started, oldest first. Use it with `expect.poll`. */
export async function listMailMessages(address: string): Promise<MailMessage[]> {
  const response = await fetch(`${MAIL_SINK_URL}/messages?to=${encodeURIComponent(address)}`)
  if (!response.ok) {
    throw new Error(`The mail sink returned status=${response.status} for address=${address}`)
  }
  return response.json()
}
