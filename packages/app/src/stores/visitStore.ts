import type { Visit, VisitDraft } from "@sassafras/shared/visits/visit";
import { create } from "zustand";

interface VisitState {
  status: "loading" | "ready" | "failed";
  /** In the order of sortVisits. */
  visits: Visit[];
  /** Stored visits that this version cannot read. Their records and photos are left as they are. */
  unreadableIds: string[];
  /** Forms that were still open when the app last stopped. */
  recoveredDrafts: VisitDraft[];
}

export const useVisitStore = create<VisitState>(() => ({
  status: "loading",
  visits: [],
  unreadableIds: [],
  recoveredDrafts: [],
}));

export function findVisit(visitId: string): Visit | undefined {
  return useVisitStore.getState().visits.find((visit) => visit.id === visitId);
}

export function findRecoveredDraft(visitId: string): VisitDraft | undefined {
  return useVisitStore.getState().recoveredDrafts.find((draft) => draft.visitId === visitId);
}

export function useVisit(visitId: string): Visit | undefined {
  return useVisitStore((state) => state.visits.find((visit) => visit.id === visitId));
}
