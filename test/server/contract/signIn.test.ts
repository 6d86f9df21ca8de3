import { createEmail } from '../support/apiClient'
import { describeContract } from '../support/backends'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS

function createWrongCode(code, index = 0) {
  return String((Number(code) + 1 + index) % 1_000_000).padStart(6, '0')
}

function countStatus(responses, status) {
  return responses.filter((response) => response.status === status).length
}

describeContract('sign-in', (backend) => {
  let email
  beforeEach(() => {
    email = createEmail()
  })

  async function receiveCode() {
    await backend.client.requestCode(email)
    return backend.getLatestCode(email)
  }

  async function getVerifyStatus(code) {
    return (await backend.client.verifyCode(email, code)).status
  }

  /** Sends `count` requests at once, alternating between the two instances. */
  function sendInParallel(count, send) {
    return Promise.all(
      Array.from({ length: count }, (_, index) => send(backend.createClient(index), index)),
    )
  }

  function requestCodes(count) {
    return sendInParallel(count, (client) => client.requestCode(email))
  }

  function guessWrongCodes(code, count) {
    return sendInParallel(count, (client, index) =>
      client.verifyCode(email, createWrongCode(code, index)),
    )
  }

  it('exchanges the mailed code for a token and a user id', async () => {
    const response = await backend.client.verifyCode(email, await receiveCode())

    expect(response.status).toBe(200)
    expect(response.body).toEqual({ token: expect.any(String), userId: expect.any(String) })
  })

  it('answers the same for a known and an unknown address', async () => {
    await backend.signIn(email)

    const responses = [
      await backend.client.requestCode(email),
      await backend.client.requestCode(createEmail()),
    ]

    expect(responses).toMatchObject(Array(2).fill({ status: 204, body: null }))
  })

  it('ignores the case of an address and the space around it', async () => {
    const phone = await backend.signIn(email)

    await backend.client.requestCode(` ${email.toUpperCase()}`)
    const response = await backend.client.verifyCode(`${email} `, backend.getLatestCode(email))

    expect(response.body.userId).toBe(phone.session.userId)
  })

  it.each(["o'brien+farm@mail.farm.test", 'ramesh.patel_1@farm.test'])(
    'signs in %s',
    async (address) => {
      const phone = await backend.signIn(address)

      expect(await phone.pullAllChanges()).toEqual([])
    },
  )

  it.each([
    '',
    'ramesh',
    'ramesh@farm',
    'ramesh@farm..test',
    'ramesh@farm.test\r\nBcc: other@farm.test',
    'ramesh@farm.test\nSubject: hello',
    'ramesh@farm.test,other@farm.test',
    'other,ramesh@farm.test',
    'group:ramesh@farm.test;',
    'Ramesh <ramesh@farm.test>',
    '"ramesh"@farm.test',
    'ramesh(comment)@farm.test',
    'other%village.test@farm.test',
    '=?utf-8?q?other=40village.test?=@farm.test',
    'ram\u0000esh@farm.test',
    'રમેશ@farm.test',
    `${'a'.repeat(250)}@farm.test`,
  ])('refuses the address %j', async (address) => {
    const response = await backend.client.requestCode(address)

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_email' } } })
  })

  it.each(['', '12345', 'abcdef', '\u0000\ud800'])('refuses the code %j', async (code) => {
    await receiveCode()

    const response = await backend.client.verifyCode(email, code)

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_code' } } })
  })

  it("refuses another address's code", async () => {
    const response = await backend.client.verifyCode(createEmail(), await receiveCode())

    expect(response.status).toBe(401)
  })

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('answers a code that is %i ms old with %i', async (ageMs, expectedStatus) => {
    const code = await receiveCode()

    backend.advanceClock(ageMs)

    expect(await getVerifyStatus(code)).toBe(expectedStatus)
  })

  it('accepts a code once among 20 parallel uses', async () => {
    const code = await receiveCode()

    const responses = await sendInParallel(20, (client) => client.verifyCode(email, code))

    expect([countStatus(responses, 200), countStatus(responses, 401)]).toEqual([1, 19])
  })

  it.each([
    [4, 200],
    [5, 401],
    [40, 401],
  ])('after %i parallel wrong guesses, answers the right code with %i', async (count, status) => {
    const code = await receiveCode()

    await guessWrongCodes(code, count)

    expect(await getVerifyStatus(code)).toBe(status)
  })

  it('gives a new code its own attempts', async () => {
    await guessWrongCodes(await receiveCode(), 5)

    expect(await getVerifyStatus(await receiveCode())).toBe(200)
  })

  it('accepts a code whose mail arrives after the next request', async () => {
    const firstCode = await receiveCode()
    await receiveCode()

    expect(await getVerifyStatus(firstCode)).toBe(200)
  })

  it('counts a wrong guess against every valid code', async () => {
    const firstCode = await receiveCode()

    await guessWrongCodes(await receiveCode(), 5)

    expect(await getVerifyStatus(firstCode)).toBe(401)
  })

  it('ends the other codes of an address at sign-in', async () => {
    const firstCode = await receiveCode()

    await backend.signIn(email)

    expect(await getVerifyStatus(firstCode)).toBe(401)
  })

  it('grants 5 of 20 parallel requests for a code', async () => {
    const responses = await requestCodes(20)

    expect([countStatus(responses, 204), countStatus(responses, 429)]).toEqual([5, 15])
  })

  it('says when the hourly quota allows the next code', async () => {
    await requestCodes(5)
    backend.advanceClock(20 * MINUTE_MS)

    const response = await backend.client.requestCode(email)

    expect(response).toMatchObject({ status: 429, body: { error: { code: 'too_many_codes' } } })
    expect(response.headers.get('retry-after')).toBe(String(40 * 60))
  })

  it('counts a used code against the quota', async () => {
    await requestCodes(4)
    await backend.signIn(email)

    expect((await backend.client.requestCode(email)).status).toBe(429)
  })

  it.each([
    [23, 429],
    [24, 204],
  ])('answers the 11th request, %i hours after the first, with %i', async (hourCount, status) => {
    await requestCodes(5)
    backend.advanceClock(HOUR_MS)
    await requestCodes(5)

    backend.advanceClock((hourCount - 1) * HOUR_MS)

    expect((await backend.client.requestCode(email)).status).toBe(status)
  })
})
