import { expect, test } from './support/fixtures'
import { waitForEmailCode } from './support/mail'

const APPLICANT = { email: 'somchai@example.com', password: 'correct horse' }

test.describe('registration', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.tapButton('Register')
    await phone.fillFields({
      'Full name': 'Somchai Wong',
      Email: APPLICANT.email,
      Password: APPLICANT.password,
      'Company name': 'Siam Precision Parts',
      'Supplier code': 'TH-2210',
    })
    await phone.tapButton('Request access')
    await phone.tapButton('Back to sign-in')
  })

  test('a new account is awaiting approval', async ({ phone }) => {
    await phone.submitCredentials(APPLICANT)

    await expect(phone.getText('Awaiting approval')).toBeVisible()
  })

  test('a new account appears in Registration Requests', async ({ api, phone }) => {
    await phone.signIn(await api.createUser('admin'))

    await phone.openTab('Requests')

    await expect(phone.getButton('Approve Somchai Wong')).toBeVisible()
  })
})

test('an approved supplier lands on an empty My Reports', async ({ api, phone, openDevice }) => {
  const applicant = await api.registerUser()
  const adminPhone = await openDevice({ user: await api.createUser('admin') })
  await adminPhone.openTab('Requests')
  await adminPhone.tapButton(`Approve ${applicant.fullName}`)
  await adminPhone.tapButton('Approve account')
  await expect(adminPhone.getText('No requests waiting')).toBeVisible()

  await phone.signIn(applicant)

  await expect(phone.getText('No reports yet — tap + to file one.')).toBeVisible()
})

test('a rejected applicant sees "Access denied"', async ({ api, phone, openDevice }) => {
  const applicant = await api.registerUser()
  const adminPhone = await openDevice({ user: await api.createUser('admin') })
  await adminPhone.openTab('Requests')
  await adminPhone.tapButton(`Reject ${applicant.fullName}`)
  await adminPhone.tapButton('Reject request')
  await expect(adminPhone.getText('No requests waiting')).toBeVisible()

  await phone.submitCredentials(applicant)

  await expect(phone.getText('Access denied')).toBeVisible()
})

test('a disabled user is signed out at the next launch with "Access denied"', async ({ api, phone }) => {
  const supplier = await api.createUser('supplier')
  await phone.signIn(supplier)
  await phone.page.goto('about:blank')

  await api.updateUser(supplier, { status: 'disabled' })
  await phone.page.goto('/')

  await expect(phone.getText('Access denied')).toBeVisible()
  await expect(phone.getButton('Sign in')).toBeVisible()
})

test('a forgotten password is reset with an emailed code', async ({ api, phone, openDevice }) => {
  const { email } = await api.createUser('supplier', { email: 'password-reset@example.com' })
  const password = 'a new passphrase'
  await phone.fillFields({ Email: email })
  await phone.tapButton('Forgot password?')
  await phone.tapButton('Email me a code')

  await phone.fillFields({ Code: await waitForEmailCode(email), 'New password': password })
  await phone.tapButton('Set new password')

  await expect(phone.getHeading('My Reports')).toBeVisible()
  const secondPhone = await openDevice()
  await secondPhone.submitCredentials({ email, password })
  await expect(secondPhone.getHeading('My Reports')).toBeVisible()
})

test('a deleted account can no longer sign in', async ({ api, phone }) => {
  const supplier = await api.createUser('supplier')
  await phone.signIn(supplier)
  await phone.openTab('Profile')
  await phone.tapButton('Delete my account')
  await phone.fillFields({ Password: supplier.password })
  await phone.tapButton('Delete for good')

  await phone.submitCredentials(supplier)

  await expect(phone.getText('The email or password is incorrect.')).toBeVisible()
})
