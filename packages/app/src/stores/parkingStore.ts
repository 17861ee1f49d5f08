import type { ParkingChoice } from "@sassafras/shared/trails/parking";
import { create } from "zustand";

interface ParkingState {
  choicesByPreserveId: Record<string, ParkingChoice>;
}

export const useParkingStore = create<ParkingState>(() => ({ choicesByPreserveId: {} }));
