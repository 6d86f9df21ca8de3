import { createEmail } from './support/apiClient'
import { describePostgresBackend } from './support/backends'
import { waitUntil } from './support/locks'

describePostgresBackend('the code mail', (backend) => {
  let email
  beforeEach(() => {
    email = createEmail()
    backend.mailServer.behavior = 'accept'
    backend.mailServer.mails = []
  })

  it.each([
    ['gu', 'ખેતવહીનો તમારો કોડ'],
    ['hi', 'खेतवही का आपका कोड'],
    ['en', 'Your Khetvahi code'],
    ['mr', 'Your Khetvahi code'],
    [undefined, 'Your Khetvahi code'],
  ])('for the language %s starts with "%s"', async (language, title) => {
    await backend.client.requestCode(email, language)

    expect(backend.mailServer.mails[0].text).toMatch(new RegExp(`^${title}: \\d{6}\\s`))
  })

  it('goes from MAIL_FROM to the one address', async () => {
    await backend.client.requestCode(email)

    expect(backend.mailServer.mails).toMatchObject([
      {
        recipients: [email],
        headers: expect.stringContaining('From: Khetvahi <backup@khetvahi.test>'),
      },
    ])
  })

  it('is not sent to an address that holds a header', async () => {
    await backend.client.requestCode(`${email}\r\nBcc: other@farm.test`)

    expect(backend.mailServer.mails).toEqual([])
  })

  it.each([
    ['refuse_connection', 503, 'mail_unavailable'],
    ['refuse_message', 503, 'mail_unavailable'],
    ['hang', 503, 'mail_unavailable'],
    ['refuse_recipient', 400, 'invalid_email'],
  ])('turns the mail server behavior %s into %i', async (behavior, status, code) => {
    backend.mailServer.behavior = behavior

    const response = await backend.client.requestCode(email)

    expect(response).toMatchObject({ status, body: { error: { code } } })
  })

  it('uses no quota when it fails', async () => {
    backend.mailServer.behavior = 'refuse_connection'
    for (let index = 0; index < 10; index += 1) await backend.client.requestCode(email)

    backend.mailServer.behavior = 'accept'

    expect((await backend.client.requestCode(email)).status).toBe(204)
  })

  it('leaves a delivered code valid when it fails', async () => {
    await backend.client.requestCode(email)
    const deliveredCode = backend.getLatestCode(email)

    backend.mailServer.behavior = 'refuse_message'
    await backend.client.requestCode(email)

    expect((await backend.client.verifyCode(email, deliveredCode)).status).toBe(200)
  })

  it('holds no valid code until the mail server accepts it', async () => {
    backend.mailServer.behavior = 'hang'
    const pendingRequest = backend.client.requestCode(email)
    await waitUntil(() => backend.mailServer.mails.length === 1)

    const response = await backend.client.verifyCode(email, backend.getLatestCode(email))
    await pendingRequest

    expect(response.status).toBe(401)
  })
})
