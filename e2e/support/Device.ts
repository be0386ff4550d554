import { expect, type Download, type Locator, type Page } from '@playwright/test'

import { APP_URL } from './config'

type Credentials = { email: string; password: string }
type FileInput = Parameters<Locator['setInputFiles']>[0]

/** One user's phone: the app in a browser context with its own storage. */
export class Device {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true })
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true })
  }

  getReportCard({ reference }: { reference: string }): Locator {
    return this.getButton(new RegExp(`^(?!Notification:).*${reference}`))
  }

  getBanner(): Locator {
    return this.getButton(/^Notification:/)
  }

  /** Navigators keep other screens mounted, so this excludes text that the user cannot see. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *):visible'))
  }

  getTimelineEntries(): Locator {
    return this.page.getByRole('listitem')
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click()
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click()
  }

  async selectChoice(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).last().click()
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value)
  }

  async pickFile(source: 'Camera' | 'Gallery' | 'Document', file: FileInput): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser')
    await this.tapButton(source)
    await (await fileChooser).setFiles(file)
    await expect(this.getText('Adding…')).toBeHidden()
  }

  async submitCredentials({ email, password }: Credentials): Promise<void> {
    await this.fillFields({ Email: email, Password: password })
    await this.tapButton('Sign in')
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.submitCredentials(credentials)
    await expect(this.page.getByRole('tab', { name: 'Profile' })).toBeVisible()
  }

  async signInAndRegisterPush(credentials: Credentials): Promise<void> {
    const registration = this.page.waitForResponse('**/me/device')
    await this.signIn(credentials)
    await registration
  }

  async draftFireReport(description = 'Fire in the paint shop extraction duct.'): Promise<void> {
    await this.tapButton('New report')
    await this.selectChoice('Fire')
    await this.fillFields({ Description: description })
  }

  async postStatusChange(status: string): Promise<void> {
    await this.tapButton('Post update')
    await this.selectChoice(status)
    await this.tapButton('Save update')
    await expect(this.getHeading('Post Update')).toBeHidden()
  }

  /** The server handles the next such request, and its response never arrives. */
  async dropNextResponse(method: string, path: string): Promise<void> {
    let isDropped = false
    await this.page.route(`**${path}`, async (route) => {
      if (isDropped || route.request().method() !== method) return route.continue()
      isDropped = true
      await route.fetch()
      await route.abort()
    })
  }

  /** In the preview, a download stands for the system viewer and the share sheet. */
  async tapAndDownload(buttonName: string): Promise<Download> {
    const download = this.page.waitForEvent('download')
    await this.tapButton(buttonName)
    return download
  }

  async openReportLink({ id }: { id: string }): Promise<void> {
    await this.page.goto(`/reports/${id}`)
  }

  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    // An installed app starts without a network, so the preview's own files must still load.
    await this.page.route(`${APP_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }))
    // Chromium treats a fulfilled page as a public site, which needs this permission to call the local API.
    await this.page.context().grantPermissions(['local-network-access'], { origin: APP_URL })
    await this.page.context().setOffline(isEnabled)
  }

  /** A banner for a test's setup data can arrive at any time, and covers the header's buttons. */
  async dismissBannersAutomatically(): Promise<void> {
    await this.page.addLocatorHandler(
      this.getButton(/^Dismiss (notification|all notifications)$/),
      (button) => button.dispatchEvent('click'),
      { noWaitAfter: true },
    )
  }

  async restartApp(): Promise<void> {
    await this.page.reload()
  }
}
