import { createBackupServer } from './BackupServer'

it.each([
  ['https://api.example.com/', false, 'https://api.example.com'],
  ['http://api.example.com', false, undefined],
  ['http://localhost:8787', true, 'http://localhost:8787'],
  [undefined, false, undefined],
])('given %p with development %p uses the address %p', (url, isDevelopment, expectedUrl) => {
  expect(createBackupServer(url, isDevelopment)?.url).toBe(expectedUrl)
})
