import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { LOCAL_HOST } from '../addresses';
import { checkPortsAreFree } from './ports';

test('names the port that is in use and its service', async () => {
  const server = createServer().listen(0, LOCAL_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const check = checkPortsAreFree({ Metro: port }).finally(() =>
    server.close(),
  );

  await expect(check).rejects.toThrow(`Port ${port} (Metro) is in use.`);
});
