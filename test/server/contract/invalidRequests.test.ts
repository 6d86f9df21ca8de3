import { MAX_UPLOAD_BYTES } from '@/domain/backupProtocol'

import { describeContract } from '../support/backends'
import { buildChange, buildChanges } from '../support/changes'

function buildError(status, code, cause) {
  return { status, body: { error: { code, message: expect.stringContaining(cause) } } }
}

describeContract('invalid requests', (backend) => {
  let phone
  beforeAll(async () => {
    phone = await backend.signIn()
  })

  it.each([
    ['recordId', 'not-a-uuid'],
    ['recordId', 'urn:uuid:00000000-0000-4000-8000-000000000001'],
    ['recordId', '00000000-0000-4000-8000-00000000000A'],
    ['recordId', '00000000-0000-4000-8000-000000000001\n'],
    ['recordId', 7],
    ['recordType', ''],
    ['recordType', 'entry\n'],
    ['recordType', 'en\u0000try'],
    ['recordType', 'a'.repeat(65)],
    ['op', 'merge'],
    ['payload', null],
    ['payload', []],
    ['payload', 'text'],
    ['updatedAt', '2027-02-30T00:00:00.000Z'],
    ['updatedAt', '2027-13-01T00:00:00.000Z'],
    ['updatedAt', '2027-01-08T24:00:00.000Z'],
    ['updatedAt', '2027-01-08T10:00:00.000+05:30'],
    ['updatedAt', '2027-01-08'],
    ['updatedAt', 1799382600000],
  ])('names the change whose %s is %j', async (key, value) => {
    const response = await phone.uploadChanges([buildChange(), buildChange({ [key]: value })])

    expect(response).toMatchObject(buildError(400, 'invalid_request', `changes/1/${key}`))
  })

  it('stores nothing from a batch that it answers with 400', async () => {
    await phone.uploadChanges([buildChange(), buildChange({ recordId: 'not-a-uuid' })])

    expect(await phone.pullAllChanges()).toEqual([])
  })

  it.each([
    ['/sync', '', 'body must be object'],
    ['/sync', 'null', 'body must be object'],
    ['/sync', '{}', 'changes'],
    ['/sync', '{"__proto__":{"changes":[]}}', 'changes'],
    ['/sync', '{"changes":{}}', 'changes must be array'],
    ['/sync', '{"changes":[null]}', 'changes/0 must be object'],
    ['/sync', '{"changes":[{}]}', 'recordType'],
    ['/auth/request', '{"email":["a@farm.test"]}', 'email must be string'],
    ['/auth/verify', '{"email":"a@farm.test","code":123456}', 'code must be string'],
  ])('names the fault in POST %s with the body %j', async (path, body, cause) => {
    const response = await phone.send('POST', path, { body })

    expect(response).toMatchObject(buildError(400, 'invalid_request', cause))
  })

  it('refuses truncated JSON', async () => {
    const response = await phone.send('POST', '/sync', { body: '{"changes":[' })

    expect(response).toMatchObject(buildError(400, 'invalid_json', 'JSON'))
  })

  it('refuses 501 changes', async () => {
    const response = await phone.uploadChanges(buildChanges(501))

    expect(response).toMatchObject(buildError(400, 'invalid_request', 'more than 500 items'))
  })

  it('accepts a body of exactly 2 MB', async () => {
    const body = '{"changes":[]}'.padEnd(MAX_UPLOAD_BYTES)

    expect((await phone.send('POST', '/sync', { body })).status).toBe(200)
  })

  it('refuses a body of 2 MB and one byte', async () => {
    const body = '{"changes":[]}'.padEnd(MAX_UPLOAD_BYTES + 1)

    const response = await phone.send('POST', '/sync', { body })

    expect(response).toMatchObject(buildError(413, 'body_too_large', '2097152 bytes'))
  })

  it('refuses a file upload', async () => {
    const headers = { 'content-type': 'multipart/form-data; boundary=x' }

    const response = await phone.send('POST', '/sync', { body: '--x--', headers })

    expect(response).toMatchObject(buildError(415, 'unsupported_media_type', 'application/json'))
  })

  it.each([
    ['cursor', 'abc'],
    ['cursor', '-1'],
    ['cursor', '1.5'],
    ['cursor', '%00'],
    ['cursor', '9'.repeat(30)],
    ['cursor', '1&cursor=2'],
    ['limit', '0'],
    ['limit', '-5'],
    ['limit', '1e3'],
    ['limit', '%ff'],
  ])('names the query parameter in %s=%s', async (name, value) => {
    const response = await phone.send('GET', `/sync/all?${name}=${value}`)

    expect(response).toMatchObject(buildError(400, 'invalid_request', name))
  })

  it('answers an unknown path with 404', async () => {
    expect(await phone.send('GET', '/photos')).toMatchObject(buildError(404, 'not_found', 'path'))
  })

  it('answers a malformed path with 400', async () => {
    expect(await phone.send('GET', '/%zz')).toMatchObject(buildError(400, 'invalid_request', 'url'))
  })
})
