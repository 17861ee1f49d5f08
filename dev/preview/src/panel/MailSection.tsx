import type { MailMessage } from "@sassafras/fake-services/smtpSink";
import type { ReactElement } from "react";

import { getMailSinkUrl } from "../addresses";
import { Section } from "./fields";
import { usePolledJson } from "./usePolledJson";

const POLL_INTERVAL_MS = 2000;

export function MailSection(): ReactElement {
  const mailSinkUrl = getMailSinkUrl();
  const messagesUrl = mailSinkUrl ? `${mailSinkUrl}/messages` : null;
  const messages = usePolledJson<MailMessage[]>(messagesUrl, POLL_INTERVAL_MS);
  const message = messages?.find(({ signInCode }) => signInCode !== null);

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
