import type { ServerResponse } from 'node:http';

import type { RouteReply } from './server-route';

export type Fault =
  /** Replies with an error status and the feeds' error body. */
  | { readonly kind: 'status'; readonly status: number }
  /** Replies 200 with a captive portal's page. */
  | { readonly kind: 'html' }
  /** Replies 200 with `body`. */
  | { readonly kind: 'body'; readonly body: string }
  /** Completes normally, with only the first half of the body. */
  | { readonly kind: 'truncate' }
  /** Closes the connection after the first half of the body. */
  | { readonly kind: 'abort' }
  /** Closes the connection before any reply. */
  | { readonly kind: 'reset' }
  /** Sends the reply of the request's arrival time after `delayMs`. */
  | { readonly kind: 'delay'; readonly delayMs: number }
  /** Never replies. */
  | { readonly kind: 'stall' };

const PORTAL_PAGE = '<!doctype html><title>Wi-Fi</title><p>Sign in first.</p>';

function getFirstHalf(body: RouteReply['body']): Buffer {
  const bytes = Buffer.from(body);
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

/** Writes `reply` to `response`, altered by `fault` if there is one. */
export function sendReply(
  response: ServerResponse,
  reply: RouteReply,
  fault?: Fault
): void {
  switch (fault?.kind) {
    case undefined:
      response.writeHead(reply.status ?? 200, reply.headers).end(reply.body);
      return;
    case 'status':
      return sendReply(response, {
        status: fault.status,
        body: JSON.stringify({ code: String(fault.status), message: 'Error' }),
      });
    case 'html':
      return sendReply(response, {
        headers: { 'content-type': 'text/html' },
        body: PORTAL_PAGE,
      });
    case 'body':
      return sendReply(response, { body: fault.body });
    case 'truncate':
      return sendReply(response, { ...reply, body: getFirstHalf(reply.body) });
    case 'abort':
      response.write(getFirstHalf(reply.body), () => response.destroy());
      return;
    case 'reset':
      response.destroy();
      return;
    case 'delay': {
      const timer = setTimeout(() => sendReply(response, reply), fault.delayMs);
      response.on('close', () => clearTimeout(timer));
      return;
    }
    case 'stall':
      return;
  }
}
