// A loopback TCP proxy in front of one emulator, which can break its connections.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { EMULATOR_ADDRESSES } from '../emulators/emulator-config';

/**
 * `cutRequest` forwards the start of a request and closes. `loseResponse`
 * forwards all of it and closes when the answer comes. `hang` forwards nothing.
 * `badGateway` answers in the emulator's place, as a network without internet does.
 */
type ProxyFault =
  'none' | 'cutRequest' | 'loseResponse' | 'hang' | 'badGateway';

const CUT_REQUEST_BYTE_COUNT = 100;
const BAD_GATEWAY_RESPONSE =
  'HTTP/1.1 502 Bad Gateway\r\nConnection: close\r\n\r\n';

export async function startFaultProxy(emulatorPort: number) {
  const { host } = EMULATOR_ADDRESSES;
  const sockets = new Set<Socket>();
  let fault: ProxyFault = 'none';
  let faultCount = 0;

  function relay(client: Socket): void {
    const emulator = connect(emulatorPort, host);
    const closeBoth = () => [client, emulator].forEach(item => item.destroy());
    for (const socket of [client, emulator]) {
      sockets.add(socket);
      socket.on('error', closeBoth).on('close', () => sockets.delete(socket));
    }
    client.on('close', closeBoth);
    emulator.on('end', () => client.end());

    client.on('data', (chunk: Buffer) => {
      if (fault === 'hang') {
        faultCount += 1;
      } else if (fault === 'badGateway') {
        faultCount += 1;
        client.end(BAD_GATEWAY_RESPONSE);
      } else if (fault === 'cutRequest') {
        faultCount += 1;
        emulator.write(chunk.subarray(0, CUT_REQUEST_BYTE_COUNT), closeBoth);
      } else {
        emulator.write(chunk);
      }
    });
    emulator.on('data', (chunk: Buffer) => {
      if (fault === 'loseResponse') {
        faultCount += 1;
        closeBoth();
      } else {
        client.write(chunk);
      }
    });
  }

  const server = createServer(relay).listen(0, host);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setFault(nextFault: ProxyFault): void {
      fault = nextFault;
    },
    /** How many chunks of data a fault has affected. */
    getFaultCount: () => faultCount,
    close: (): void => {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
