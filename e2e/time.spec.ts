import { expect, test } from './support/fixtures'

test('a time entered in Bangkok is the same instant in Detroit', async ({ api, openDevice }) => {
  const bangkokPhone = await openDevice({ user: await api.createUser('supplier'), timezoneId: 'Asia/Bangkok' })
  await bangkokPhone.draftFireReport()
  await bangkokPhone.tapButton(/^When/)
  // Thirty minutes after Detroit's clocks went forward.
  await bangkokPhone.page.getByLabel('Date and time').fill('2025-03-09T14:30')
  await bangkokPhone.tapButton('Done')
  await bangkokPhone.tapButton('Submit')
  await expect(bangkokPhone.getText('Report filed')).toBeVisible()

  const detroitPhone = await openDevice({ user: await api.createUser('monitor'), timezoneId: 'America/Detroit' })
  await detroitPhone.tapButton(/INC-/)

  await expect(detroitPhone.getText(/9 Mar 2025, (03:30|3:30 AM)/)).toBeVisible()
})

test('the default time is accepted when the device clock is 20 minutes fast', async ({ api, phone }) => {
  await phone.page.clock.install({ time: Date.now() + 20 * 60_000 })
  await phone.signIn(await api.createUser('supplier'))
  await phone.draftFireReport()

  await phone.tapButton('Submit')

  await expect(phone.getText('Report filed')).toBeVisible()
})
