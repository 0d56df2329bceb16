/** Whether the same request can succeed once the connection is back. */
export function isConnectionReason(reason: string | undefined): boolean {
  return reason === 'offline' || reason === 'unreachable';
}
