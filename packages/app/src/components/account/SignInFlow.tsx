import { useState, type ReactElement } from "react";

import { useProfile } from "../../stores/accountStore";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

/** The two sign-in steps. The parent watches the account store, and replaces this on success. */
export function SignInFlow({ purpose }: { purpose: string }): ReactElement {
  const [email, setEmail] = useState(useProfile()?.email ?? "");
  const [step, setStep] = useState<"email" | "code">("email");

  if (step === "code") return <CodeStep email={email} onChangeEmail={() => setStep("email")} />;
  return (
    <EmailStep
      initialEmail={email}
      purpose={purpose}
      onContinue={(enteredEmail) => {
        setEmail(enteredEmail);
        setStep("code");
      }}
    />
  );
}
