import type { MailMessage } from "@sassafras/fake-services/smtpSink";
import { type ReactElement, useState } from "react";

import { getMailSinkUrl } from "../addresses";
import { Section } from "./fields";
import { usePolledJson } from "./usePolledJson";

const POLL_INTERVAL_MS = 2000;

export function MailSection(): ReactElement {
  const mailSinkUrl = getMailSinkUrl();
  const messagesUrl = mailSinkUrl ? `${mailSinkUrl}/messages` : null;
  const messages = usePolledJson<MailMessage[]>(messagesUrl, POLL_INTERVAL_MS);
  // The sample signs in to book its seats, so the sink already has a code when the panel opens.
  const [openedAtMs] = useState(Date.now);
  const message = messages?.find(
    ({ signInCode, receivedAt }) => signInCode !== null && Date.parse(receivedAt) >= openedAtMs,
  );

  return (
    <Section title="Sign-in code">
      {message ? (
        <p>
          <strong className="sign-in-code">{message.signInCode}</strong> for {message.to.join(", ")}
        </p>
      ) : (
        <p>Sign in with any email address. Its code appears here.</p>
      )}
    </Section>
  );
}
