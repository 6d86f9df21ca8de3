import { once } from 'node:events'
import { connect, createServer } from 'node:net'

/** Starts a loopback proxy to the test database, so that a test can interrupt only its own link. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl)
  const sockets = new Set()
  let state = 'up'

  function forwardData(source, destination) {
    sockets.add(source)
    source.on('data', (chunk) => state === 'up' && destination.write(chunk))
    source.on('error', () => destination.destroy())
    source.on('close', () => destination.end())
  }

  const server = createServer((client) => {
    if (state === 'down') return client.destroy()
    const upstream = connect(Number(target.port || 5432), target.hostname)
    forwardData(client, upstream)
    forwardData(upstream, client)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  /** 'down' drops every connection. 'hanging' keeps connections open and discards their data. */
  function setState(nextState) {
    state = nextState
    if (state === 'down') sockets.forEach((socket) => socket.destroy())
  }

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    setState,
    async close() {
      setState('down')
      await once(server.close(), 'close')
    },
  }
}
