import {
  zAccountUpdate,
  zRegistrationRequest,
  zSessionRequest,
  zSignInCodeRequest,
  type ErrorBody,
  type Event,
  type EventList,
  type Registration,
  type RegistrationList,
  type Session,
  type UserProfile,
} from "@sassafras/shared/api";
import type { IncomingMessage, RequestListener, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { FakeAccounts } from "./apiAccounts";
import { ReplyError } from "./apiError";
import { FakeEvents } from "./apiEvents";

type ReplyBody = Session | UserProfile | EventList | Registration | RegistrationList | ErrorBody;

/** Returns nothing for a 204. */
type Operation = (call: { body: unknown; token: string; id: string }) => ReplyBody | void;

export const API_PATH_PREFIXES = ["/auth/", "/account", "/registrations", "/feed/events.json"];

function sendReply(response: ServerResponse, status: number, body: ReplyBody): void {
  response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
}

/** A stand-in for the server's sign-in, account, event and registration calls. */
export class FakeApi {
  readonly accounts = new FakeAccounts();
  readonly bookings: FakeEvents;

  private readonly operations: Record<string, Operation> = {
    "POST /auth/codes": ({ body }) =>
      void this.accounts.createCode(zSignInCodeRequest.parse(body).email),
    "POST /auth/sessions": ({ body }) => this.accounts.createSession(zSessionRequest.parse(body)),
    "DELETE /auth/sessions/current": ({ token }) => this.accounts.deleteSession(token),
    "GET /account": ({ token }) => this.accounts.authenticate(token),
    "PATCH /account": ({ token, body }) =>
      Object.assign(this.accounts.authenticate(token), zAccountUpdate.parse(body)),
    "DELETE /account": ({ token }) => {
      const user = this.accounts.authenticate(token);
      this.bookings.cancelUpcoming(user);
      this.accounts.profilesByEmail.delete(user.email);
    },
    "GET /feed/events.json": () => ({ events: this.bookings.events }),
    "GET /registrations": ({ token }) => ({
      registrations: this.bookings.listRegistrations(this.accounts.authenticate(token)),
    }),
    "POST /registrations": ({ token, body }) =>
      this.bookings.register(this.accounts.authenticate(token), zRegistrationRequest.parse(body)),
    "DELETE /registrations/{id}": ({ token, id }) =>
      this.bookings.cancel(this.accounts.authenticate(token), id),
  };

  constructor(events: Event[]) {
    this.bookings = new FakeEvents(events);
  }

  readonly handleRequest: RequestListener = async (request, response) => {
    try {
      const body = await this.runOperation(request);
      if (body) sendReply(response, 200, body);
      else response.writeHead(204).end();
    } catch (error) {
      const { status, code, message } =
        error instanceof ReplyError ? error : new ReplyError(400, "invalid_request", String(error));
      sendReply(response, status, { code, message });
    }
  };

  /** Applies request, then drops the connection, so that the client cannot know the outcome. */
  readonly handleRequestWithoutReply: RequestListener = async (request) => {
    await Promise.allSettled([this.runOperation(request)]);
    request.socket.destroy();
  };

  private async runOperation(request: IncomingMessage): Promise<ReplyBody | void> {
    const id = /^\/registrations\/(.+)$/.exec(request.url ?? "")?.[1];
    const operation =
      this.operations[`${request.method} ${id ? "/registrations/{id}" : request.url}`];
    if (!operation) throw new ReplyError(404, "not_found", "Not found.");
    const bodyText = await text(request);
    return operation({
      body: bodyText ? JSON.parse(bodyText) : null,
      token: request.headers.authorization?.replace(/^Bearer /, "") ?? "",
      id: id ?? "",
    });
  }
}

/** A handler that always answers with the given error. */
export function createErrorReply(status: number, body: ErrorBody): RequestListener {
  return (_request, response) => sendReply(response, status, body);
}
