import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo, Server as TcpServer } from "node:net";

import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface MailMessage {
  id: number;
  /** The envelope's recipients, in lower case. */
  to: string[];
  subject: string;
  text: string;
  signInCode: string | null;
  attachmentNames: string[];
  receivedAt: string;
}

export interface SmtpSinkOptions {
  /** The port of GET /messages. The default is any free port. */
  httpPort?: number;
  onMessage?: (message: MailMessage) => void;
}

export interface SmtpSink {
  /** The value for SMTP_URL. */
  smtpUrl: string;
  /** GET /messages lists the messages, newest first. ?to=ADDRESS filters them. */
  httpUrl: string;
  /** Returns the newest code sent to an address. Throws if there is none. */
  getSignInCode: (address: string) => string;
  close: () => Promise<void>;
}

const HOST = "127.0.0.1";

/** Starts an SMTP server on loopback that keeps every message in memory and delivers none. */
export async function startSmtpSink({
  httpPort = 0,
  onMessage,
}: SmtpSinkOptions = {}): Promise<SmtpSink> {
  const messages: MailMessage[] = [];
  const findMessages = (address: string | null): MailMessage[] =>
    messages.filter(({ to }) => address === null || to.includes(address.trim().toLowerCase()));

  const httpServer = createMessageServer(findMessages);
  await once(httpServer.listen(httpPort, HOST), "listening");

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        const recipients = envelope.rcptTo.map(({ address }) => address.toLowerCase());
        const message = toMailMessage(messages.length + 1, recipients, mail);
        messages.unshift(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  // A client that disconnects midway raises an error event, which would otherwise end the process.
  smtpServer.on("error", (error) => console.warn(`SMTP sink: ${error.message}`));
  await once(smtpServer.listen(0, HOST), "listening");

  return {
    smtpUrl: `smtp://${HOST}:${getPort(smtpServer.server)}`,
    httpUrl: `http://${HOST}:${getPort(httpServer)}`,
    getSignInCode(address) {
      const code = findMessages(address).find(({ signInCode }) => signInCode !== null)?.signInCode;
      if (!code) throw new Error(`no sign-in code has been sent to ${address}`);
      return code;
    },
    async close() {
      httpServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}

function createMessageServer(findMessages: (address: string | null) => MailMessage[]): Server {
  return createServer((request, response) => {
    const url = new URL(request.url ?? "/", `http://${HOST}`);
    const isFound = url.pathname === "/messages";
    response.writeHead(isFound ? 200 : 404, {
      "Access-Control-Allow-Origin": "*",
      "Cache-Control": "no-store",
      "Content-Type": "application/json",
    });
    const body = isFound
      ? findMessages(url.searchParams.get("to"))
      : { message: "Use GET /messages." };
    response.end(JSON.stringify(body));
  });
}

function toMailMessage(id: number, to: string[], mail: ParsedMail): MailMessage {
  const { subject = "", text = "" } = mail;
  return {
    id,
    to,
    subject,
    text,
    signInCode: subject.includes("sign-in code") ? (/\b\d{6}\b/.exec(text)?.[0] ?? null) : null,
    attachmentNames: mail.attachments.flatMap(({ filename }) => filename ?? []),
    receivedAt: new Date().toISOString(),
  };
}

function getPort(server: TcpServer): number {
  return (server.address() as AddressInfo).port;
}
