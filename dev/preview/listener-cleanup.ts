// The Firestore emulator runs every listener's query again on each commit, and drops a
// browser's listener only on a `removeTarget` message, not when its WebChannel ends.
// Abandoned listeners would slow it to a halt, so this script, which Vite adds to every
// page, sends those messages when a channel is closed, goes offline or loses its page.

declare global {
  interface Window {
    /** Removes the page's listeners from the emulator and allows no new ones. */
    closeListeners: () => Promise<void>;
  }
}

interface Channel {
  url: URL;
  targetIds: Set<number>;
  /** Aborts the SDK's requests on this channel, present and future. */
  connection: AbortController;
  /** The emulator skips repeated message offsets, and waits at a gap in them. */
  deliveredCount: number;
  sentCount: number;
  /** False until the emulator has received the removals, which needs a network. */
  isRemoved: boolean;
}

interface ListenMessage {
  addTarget?: { targetId: number };
}

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';
const SESSION_ID_PATTERN = /"c","([^"]+)"/;

const sendRequest = window.fetch.bind(window);
const sendBeacon = navigator.sendBeacon.bind(navigator);
const channelsBySessionId = new Map<string, Channel>();
const pendingRequests = new Set<Promise<unknown>>();
let isClosed = false;

function trackRequest<Result>(request: Promise<Result>): Promise<Result> {
  pendingRequests.add(request);
  return request.finally(() => pendingRequests.delete(request));
}

/** Sends a batch of the SDK's messages. The first one of a channel has no session id yet. */
async function sendMessages(request: Request): Promise<Response> {
  const url = new URL(request.url);
  const sessionId = url.searchParams.get('SID');
  const channel = channelsBySessionId.get(sessionId ?? '') ?? {
    url,
    targetIds: new Set<number>(),
    connection: new AbortController(),
    deliveredCount: 0,
    sentCount: 0,
    isRemoved: false,
  };
  const form = new URLSearchParams(await request.clone().text());
  const endOffset = Number(form.get('ofs')) + Number(form.get('count'));
  channel.sentCount = Math.max(channel.sentCount, endOffset);
  for (const [key, json] of form) {
    const message =
      key.startsWith('req') && (JSON.parse(json) as ListenMessage);
    if (message && message.addTarget) {
      channel.targetIds.add(message.addTarget.targetId);
    }
  }

  const response = await sendRequest(request);
  if (response.ok) {
    channel.deliveredCount = Math.max(channel.deliveredCount, endOffset);
  }
  const newSessionId = SESSION_ID_PATTERN.exec(await response.clone().text());
  if (newSessionId?.[1] !== undefined) {
    channelsBySessionId.set(newSessionId[1], channel);
  }
  return response;
}

function buildRemovalForm(channel: Channel): URLSearchParams {
  const { url, targetIds, deliveredCount, sentCount } = channel;
  const database = url.searchParams.get('database');
  // Removing any target fills the offsets that may not have arrived.
  const removedIds = [
    ...Array.from({ length: sentCount - deliveredCount }, () => 1),
    ...targetIds,
  ];
  return new URLSearchParams([
    ['count', String(removedIds.length)],
    ['ofs', String(deliveredCount)],
    ...removedIds.map((removeTarget, index) => [
      `req${index}___data__`,
      JSON.stringify({ database, removeTarget }),
    ]),
  ]);
}

async function closeChannel(sessionId: string): Promise<void> {
  const channel = channelsBySessionId.get(sessionId);
  if (channel === undefined || channel.isRemoved) {
    return;
  }
  // The SDK fails an assertion when it hears of a removal that it did not ask for.
  channel.connection.abort(new TypeError('Failed to fetch'));
  const url = new URL(channel.url);
  url.searchParams.set('SID', sessionId);
  url.searchParams.set('AID', '0');
  const body = buildRemovalForm(channel);
  await sendRequest(url, { method: 'POST', body, keepalive: true });
  channel.isRemoved = true;
  url.searchParams.set('TYPE', 'terminate');
  sendBeacon(url);
}

/** A failure means that the emulator is gone, or that a test blocks it. The next call tries again. */
async function closeChannels(
  sessionIds = [...channelsBySessionId.keys()],
): Promise<void> {
  await trackRequest(Promise.allSettled(sessionIds.map(closeChannel)));
}

function bindToChannel(request: Request): Request {
  const sessionId = new URL(request.url).searchParams.get('SID');
  const channel = channelsBySessionId.get(sessionId ?? '');
  return channel === undefined
    ? request
    : new Request(request, {
        signal: AbortSignal.any([request.signal, channel.connection.signal]),
      });
}

window.fetch = (input, init) => {
  const request = bindToChannel(new Request(input, init));
  if (request.method !== 'POST' || !request.url.includes(LISTEN_PATH)) {
    return sendRequest(request);
  }
  return isClosed
    ? Promise.reject(new TypeError('Failed to fetch'))
    : trackRequest(sendMessages(request));
};

// The SDK ends a channel with a beacon.
navigator.sendBeacon = (url, data) => {
  const { pathname, searchParams } = new URL(url, window.location.href);
  if (pathname !== LISTEN_PATH) {
    return sendBeacon(url, data);
  }
  void closeChannels([searchParams.get('SID') ?? '']);
  return true;
};

window.closeListeners = async () => {
  isClosed = true;
  await Promise.allSettled(pendingRequests);
  await closeChannels();
};
window.addEventListener('offline', () => void closeChannels());
window.addEventListener('pagehide', () => void closeChannels());

export {};
