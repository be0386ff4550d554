import { expectAccessibleScreen } from './support/accessibility'
import type { Device } from './support/Device'
import { test } from './support/fixtures'
import { SAMPLE_FILES } from './support/sampleFiles'

// A trace would record axe's source once for each check.
test.use({ trace: 'off' })

async function expectAccessibleSheet(phone: Device, buttonName: string | RegExp): Promise<void> {
  const sheet = phone.page.getByRole('dialog')
  await phone.tapButton(buttonName)
  await expectAccessibleScreen(sheet.getByRole('heading'))
  await phone.page.keyboard.press('Escape')
  await sheet.waitFor({ state: 'hidden' })
}

test('Sign-in and password reset are accessible', async ({ phone }) => {
  await phone.submitCredentials({ email: 'nobody@example.com', password: 'wrong password' })
  await expectAccessibleScreen(phone.getText('The email or password is incorrect.'))

  await phone.tapButton('Forgot password?')
  await expectAccessibleScreen(phone.getHeading('Reset your password'))

  await phone.tapButton('Email me a code')
  await expectAccessibleScreen(phone.getField('Code'))
})

test('registration is accessible', async ({ phone }) => {
  await phone.tapButton('Register')
  await phone.tapButton('Request access')
  await expectAccessibleScreen(phone.getText('Enter your full name.'))

  await phone.fillFields({
    'Full name': 'Mali Suksan',
    Email: 'mali@example.com',
    Password: 'a long password',
    'Company name': 'Siam Castings',
  })
  await phone.tapButton('Request access')
  await expectAccessibleScreen(phone.getHeading('Request sent'))

  await phone.tapButton('Confirm my email')
  await expectAccessibleScreen(phone.getField('Code'))
})

test('New Report and its sending states are accessible', async ({ api, phone }) => {
  await phone.signIn(await api.createUser('supplier'))
  await expectAccessibleScreen(phone.getText(/No reports yet/))

  await phone.draftFireReport()
  await phone.pickFile('Camera', SAMPLE_FILES.firePhoto.path)
  await expectAccessibleScreen(phone.getButton('Submit'))
  await expectAccessibleSheet(phone, /^When:/)

  await phone.page.route('**/files', (route) => route.abort())
  await phone.tapButton('Submit')
  await expectAccessibleScreen(phone.getText('Connection lost'))

  await phone.tapButton('Back to draft')
  await phone.setAirplaneMode(true)
  await expectAccessibleScreen(phone.getButton('Send when back online'))

  await phone.tapButton('Send when back online')
  await expectAccessibleScreen(phone.getText('Not sent yet'))
})

test('My Reports and Reply are accessible', async ({ api, phone }) => {
  const supplier = await api.createUser('supplier')
  const report = await api.createReport(supplier)
  await phone.signIn(supplier)
  await expectAccessibleScreen(phone.getReportCard(report))

  await phone.getReportCard(report).click()
  await expectAccessibleScreen(phone.getButton('Reply'))

  await phone.tapButton('Reply')
  await expectAccessibleScreen(phone.getField('Message'))
})

test('Dashboard, Overview and Incidents are accessible', async ({ api, phone }) => {
  const report = await api.createReport(await api.createUser('supplier'), { hasInjuries: true })
  await phone.signIn(await api.createUser('monitor'))
  await expectAccessibleScreen(phone.getReportCard(report))

  await phone.tapButton('Overview')
  await expectAccessibleScreen(phone.getHeading('Incidents per week'))

  await phone.tapButton('Back')
  await phone.openTab('Incidents')
  await expectAccessibleScreen(phone.getReportCard(report))
  await expectAccessibleSheet(phone, 'Filters')
  await expectAccessibleSheet(phone, 'Export')
})

test('a report, its photos, Post Update and PDF Preview are accessible', async ({ api, phone }) => {
  const supplier = await api.createUser('supplier')
  const admin = await api.createUser('admin')
  const attachmentPaths = await api.uploadFiles(supplier, Object.values(SAMPLE_FILES))
  const report = await api.createReport(supplier, { attachmentPaths })
  await api.createUpdate(admin, report, { toStatus: 'closed' })
  await phone.signIn(admin)
  await phone.getReportCard(report).click()
  await expectAccessibleScreen(phone.getButton('Generate PDF'))

  await phone.tapButton(`Open ${SAMPLE_FILES.firePhoto.name}`)
  await expectAccessibleScreen(phone.getButton('Next photo'))

  await phone.tapButton('Close')
  await phone.tapButton('Post update')
  await expectAccessibleScreen(phone.getField('Note'))

  await phone.tapButton('Close')
  await phone.tapButton('Generate PDF')
  await expectAccessibleScreen(phone.getButton('Share'))
})

test('Registration Requests, Users and Edit User are accessible', async ({ api, phone }) => {
  const pendingUser = await api.registerUser()
  const supplier = await api.createUser('supplier')
  await phone.signIn(await api.createUser('admin'))
  await phone.openTab('Requests')
  await expectAccessibleScreen(phone.getText(pendingUser.email))
  await expectAccessibleSheet(phone, /^Approve /)
  await expectAccessibleSheet(phone, /^Reject /)

  await phone.openTab('Users')
  await expectAccessibleScreen(phone.getText(supplier.email))
  await expectAccessibleSheet(phone, 'Filters')

  await phone.getText(supplier.email).click()
  await expectAccessibleScreen(phone.getButton(/^Role/))
  await expectAccessibleSheet(phone, /^Company/)
  await expectAccessibleSheet(phone, 'Disable account')
})

test('Profile and Notification Routing are accessible', async ({ api, phone }) => {
  await phone.signIn(await api.createUser('admin'))
  await phone.openTab('Profile')
  await expectAccessibleScreen(phone.getHeading('Profile'))
  for (const buttonName of ['Edit your details', 'Change password', 'Delete my account', 'Sign out']) {
    await expectAccessibleSheet(phone, buttonName)
  }

  await phone.tapButton('Notification routing')
  await expectAccessibleScreen(phone.getHeading('No extra routes'))
  await expectAccessibleSheet(phone, 'Add route')
})

test('a tablet’s two panes and a notification banner are accessible', async ({ api, openDevice }) => {
  const supplier = await api.createUser('supplier')
  const report = await api.createReport(supplier)
  const user = await api.createUser('monitor')
  const tablet = await openDevice({ user, keepsBanners: true, viewport: { width: 1180, height: 820 } })
  await tablet.getReportCard(report).click()
  await expectAccessibleScreen(tablet.getButton('Acknowledge'))

  await api.createReport(supplier)
  await expectAccessibleScreen(tablet.getBanner())
})
