import type { ReactElement } from "react";

import { VisitForm } from "../components/visits/VisitForm";
import { VisitNotFound } from "../components/visits/VisitNotFound";
import { goBack } from "../services/navigation";
import { useVisit } from "../stores/visitStore";

export function EditVisitScreen({ visitId }: { visitId: string }): ReactElement {
  const visit = useVisit(visitId);
  if (!visit) return <VisitNotFound />;
  return <VisitForm title="Edit visit" visitId={visit.id} initialFields={visit} onSaved={goBack} />;
}
