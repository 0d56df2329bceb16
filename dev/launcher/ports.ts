import { createConnection } from 'node:net';
import { LOCAL_HOST } from '../addresses';

/** Ports by the name of what listens on them. */
export type NamedPorts = Record<string, number>;

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = createConnection(port, LOCAL_HOST, () => {
      socket.end();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function checkPortsAreFree(ports: NamedPorts): Promise<void> {
  const problems: string[] = [];
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      problems.push(`Port ${port} (${name}) is in use.`);
    }
  }
  if (problems.length > 0) {
    throw new Error(
      `${problems.join('\n')}\nStop what is listening there, such as another "npm run dev".`,
    );
  }
}
