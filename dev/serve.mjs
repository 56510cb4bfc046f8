// Serves the web build to this machine alone, unless HOST or --host names another address.
import { createServer } from 'node:http';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const { values } = parseArgs({
  options: {
    host: { type: 'string', default: process.env.HOST ?? '127.0.0.1' },
    port: { type: 'string', default: process.env.PORT ?? '8080' }
  }
});

const files = sirv(join(import.meta.dirname, '../dist/web'), { single: true, dev: true });
const server = createServer(files)
  .once('listening', () =>
    console.log(`Samesum is at http://${values.host}:${server.address().port}`)
  )
  .once('error', error => {
    if (error.code !== 'EADDRINUSE') throw error;
    console.log(`Port ${values.port} is taken.`);
    server.listen(0, values.host);
  })
  .listen(Number(values.port), values.host);
