import { createEmail } from '../support/apiClient'
import { describeContract } from '../support/backends'
import { buildChange, buildChanges, buildVersion } from '../support/changes'

describeContract('accounts', (backend) => {
  it('answers the health check without a token', async () => {
    expect((await backend.client.send('GET', '/health')).status).toBe(200)
  })

  describe.each([
    ['POST', '/sync'],
    ['GET', '/sync/all'],
    ['DELETE', '/auth/session'],
    ['DELETE', '/account'],
  ])('%s %s', (method, path) => {
    it.each([{}, { authorization: 'Bearer' }, { authorization: 'Bearer unknown' }])(
      'answers 401 to the headers %j',
      async (headers) => {
        const response = await backend.client.send(method, path, { headers })

        expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } })
      },
    )
  })

  it('restores the records on a new phone through another instance', async () => {
    const [email, changes] = [createEmail(), buildChanges(3)]
    await (await backend.signIn(email)).uploadChanges(changes)

    const newPhone = await backend.createClient(1).signIn(backend, email)

    expect(await newPhone.pullAllChanges()).toEqual(changes)
  })

  it('isolates accounts that use the same record id', async () => {
    const [firstPhone, secondPhone] = [await backend.signIn(), await backend.signIn()]
    const firstChange = buildChange()
    const secondChange = buildVersion(firstChange, 1)

    await firstPhone.uploadChanges([firstChange])
    await secondPhone.uploadChanges([secondChange])

    expect(await firstPhone.pullAllChanges()).toEqual([firstChange])
    expect(await secondPhone.pullAllChanges()).toEqual([secondChange])
  })

  it("forbids caching an account's records", async () => {
    const response = await (await backend.signIn()).pullPage()

    expect(response.headers.get('cache-control')).toBe('no-store')
  })

  it('revokes only the token that signs out', async () => {
    const email = createEmail()
    const [firstPhone, secondPhone] = [await backend.signIn(email), await backend.signIn(email)]

    await firstPhone.send('DELETE', '/auth/session')

    expect((await firstPhone.pullPage()).status).toBe(401)
    expect((await secondPhone.pullPage()).status).toBe(200)
  })

  it.each(['/auth/session', '/account'])(
    'accepts DELETE %s with a JSON content type and no body',
    async (path) => {
      const phone = await backend.signIn()
      const headers = { 'content-type': 'application/json' }

      expect((await phone.send('DELETE', path, { headers })).status).toBe(204)
    },
  )

  describe('DELETE /account', () => {
    let email, phone
    beforeEach(async () => {
      email = createEmail()
      phone = await backend.signIn(email)
    })

    it("revokes another phone's token", async () => {
      const otherPhone = await backend.signIn(email)

      await phone.send('DELETE', '/account')

      expect((await otherPhone.uploadChanges(buildChanges(500))).status).toBe(401)
    })

    it('ends a code that was already mailed', async () => {
      await phone.requestCode(email)

      await phone.send('DELETE', '/account')

      expect((await phone.verifyCode(email, backend.getLatestCode(email))).status).toBe(401)
    })

    it('gives the address a new, empty account at its next sign-in', async () => {
      await phone.uploadChanges(buildChanges(3))

      await phone.send('DELETE', '/account')

      const newPhone = await backend.signIn(email)
      expect(newPhone.session.userId).not.toBe(phone.session.userId)
      expect(await newPhone.pullAllChanges()).toEqual([])
    })

    it("keeps another account's record with the same id", async () => {
      const [otherPhone, change] = [await backend.signIn(), buildChange()]
      await phone.uploadChanges([change])
      await otherPhone.uploadChanges([change])

      await phone.send('DELETE', '/account')

      expect(await otherPhone.pullAllChanges()).toEqual([change])
    })
  })
})
