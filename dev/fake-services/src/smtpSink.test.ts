import { createTransport, type SendMailOptions } from "nodemailer";

import { type MailMessage, type SmtpSink, startSmtpSink } from "./smtpSink";

const SIGN_IN_SUBJECT = "Your Sassafras sign-in code";

let sink: SmtpSink;

beforeEach(async () => {
  sink = await startSmtpSink();
});

afterEach(() => sink.close());

async function sendMail(mail: SendMailOptions): Promise<void> {
  await createTransport(sink.smtpUrl).sendMail({
    from: "trails@example.org",
    to: "visitor@example.org",
    ...mail,
  });
}

async function fetchMessages(query = ""): Promise<MailMessage[]> {
  return (await (await fetch(`${sink.httpUrl}/messages${query}`)).json()) as MailMessage[];
}

test("an address's sign-in code is the newest one sent to it", async () => {
  await sendMail({ subject: SIGN_IN_SUBJECT, text: "Your code is 111111." });
  await sendMail({ subject: SIGN_IN_SUBJECT, text: "Your code is 022222." });
  await sendMail({
    subject: SIGN_IN_SUBJECT,
    text: "Your code is 333333.",
    to: "other@example.org",
  });

  expect(sink.getSignInCode("Visitor@example.org")).toBe("022222");
});

test("six digits in another kind of message are not a sign-in code", async () => {
  await sendMail({ subject: "You are registered", text: "Reference 123456" });

  expect(() => sink.getSignInCode("visitor@example.org")).toThrow("no sign-in code");
});

test("messages are listed newest first, with their attachments' names", async () => {
  await sendMail({ subject: "First" });
  await sendMail({
    subject: "Second",
    attachments: [{ filename: "event.ics", content: "BEGIN:VCALENDAR" }],
  });

  expect(await fetchMessages()).toMatchObject([
    { subject: "Second", attachmentNames: ["event.ics"] },
    { subject: "First" },
  ]);
});

test("the list can be filtered by recipient", async () => {
  await sendMail({ subject: "Expected" });
  await sendMail({ subject: "Unexpected", to: "other@example.org" });

  expect(await fetchMessages("?to=visitor@example.org")).toMatchObject([{ subject: "Expected" }]);
});

test("a page of another origin may read the list", async () => {
  const response = await fetch(`${sink.httpUrl}/messages`);

  expect(response.headers.get("Access-Control-Allow-Origin")).toBe("*");
});
