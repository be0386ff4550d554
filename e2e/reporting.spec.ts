import { expect, test } from './support/fixtures'
import { SAMPLE_FILES } from './support/sampleFiles'

test.beforeEach(async ({ api, phone }) => {
  await phone.signIn(await api.createUser('supplier'))
})

test('a supplier files a Fire report with two camera photos and a PDF', async ({ phone }) => {
  await phone.draftFireReport()
  await phone.pickFile('Camera', SAMPLE_FILES.firePhoto.path)
  await phone.pickFile('Camera', SAMPLE_FILES.smokePhoto.path)
  await phone.pickFile('Document', SAMPLE_FILES.pdf.path)

  await phone.tapButton('Submit')

  await expect(phone.getTimelineEntries()).toHaveText([/Report filed/])
  await expect(phone.page.getByLabel(/^(Open )?Photo \d\.jpg$/)).toHaveCount(2)
  await expect(phone.getText(SAMPLE_FILES.pdf.name)).toBeVisible()
})

test('a filed report appears in My Reports as Open', async ({ phone }) => {
  await phone.draftFireReport()

  await phone.tapButton('Submit')
  await phone.tapButton('Back')

  await expect(phone.getButton(/INC-/)).toHaveText([/Fire.*Open/])
})

test('a 6-character description is refused inline', async ({ phone }) => {
  await phone.draftFireReport('Smoke!')

  await phone.tapButton('Submit')

  await expect(phone.getText('Describe what happened in at least 10 characters.')).toBeVisible()
})

test('a 20 MB file is refused inline', async ({ phone }) => {
  await phone.draftFireReport()

  await phone.pickFile('Document', {
    name: 'Scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(20 * 1024 ** 2),
  })

  await expect(phone.getText(/Scan\.pdf wasn’t added.*15 MB/)).toBeVisible()
})

test('a retry after a lost response and a restart files one report', async ({ api, phone, openDevice }) => {
  const monitorPhone = await openDevice()
  await monitorPhone.signInAndRegisterPush(await api.createUser('monitor'))
  await phone.draftFireReport()
  await phone.dropNextResponse('POST', '/reports')
  await phone.tapButton('Submit')
  await expect(phone.getText('Can’t reach the server')).toBeVisible()

  await phone.restartApp()
  await phone.tapButton('Continue')
  await phone.tapButton('Submit')

  await expect(phone.getTimelineEntries()).toHaveText([/Report filed/])
  await phone.tapButton('Back')
  await expect(phone.getButton(/INC-/)).toHaveCount(1)
  await expect.poll(() => monitorPhone.page.evaluate(() => window.fakePush.sentPayloads)).toHaveLength(1)
})

test('in airplane mode, a draft survives a restart and Submit stays disabled', async ({ phone }) => {
  await phone.setAirplaneMode(true)
  await phone.draftFireReport('Smoke in the paint shop')
  await phone.fillFields({ Where: 'Plant 2' })

  await phone.restartApp()
  await phone.tapButton('Continue')

  await expect(phone.page.getByRole('radio', { name: 'Fire' })).toBeChecked()
  await expect(phone.getField('Where')).toHaveValue('Plant 2')
  await expect(phone.getField('Description')).toHaveValue('Smoke in the paint shop')
  await expect(phone.getButton('Submit')).toBeDisabled()
})

test('every file of an offline draft arrives after a restart', async ({ phone }) => {
  await phone.setAirplaneMode(true)
  await phone.draftFireReport()
  await phone.pickFile('Camera', SAMPLE_FILES.firePhoto.path)
  await phone.pickFile('Gallery', SAMPLE_FILES.smokePhoto.path)
  await phone.pickFile('Document', SAMPLE_FILES.pdf.path)
  await expect(phone.getText(SAMPLE_FILES.pdf.name)).toBeVisible()

  await phone.restartApp()
  await phone.tapButton('Continue')
  await phone.setAirplaneMode(false)
  await phone.tapButton('Submit')

  await expect(phone.getButton(/^Open .*\.(jpg|pdf)$/)).toHaveCount(3)
})

test('files that follow arrive after staff have closed the report', async ({ api, phone }) => {
  await phone.draftFireReport()
  await phone.pickFile('Document', SAMPLE_FILES.pdf.path)
  await phone.page.route('**/files', (route) => route.abort())
  await phone.tapButton('Submit')
  const creation = phone.page.waitForResponse('**/reports')
  await phone.tapButton('Send report now, files follow')
  await api.createUpdate(await api.createUser('monitor'), await (await creation).json(), { toStatus: 'closed' })

  await phone.page.unroute('**/files')

  await expect(phone.getTimelineEntries()).toHaveText([/Report filed/, /Closed/, new RegExp(SAMPLE_FILES.pdf.name)])
})
