import type { RegistrationRecord } from "@sassafras/shared/events/registrationRecord";
import { create } from "zustand";

import { useProfile } from "./accountStore";

interface RegistrationStoreState {
  /** Includes the unsent records of accounts that have signed out. Filter by userId. */
  records: RegistrationRecord[];
  /** The record whose outcome the sign-up form is waiting to show. */
  awaitedId: string | null;
}

export const useRegistrationStore = create<RegistrationStoreState>(() => ({
  records: [],
  awaitedId: null,
}));

export function getUserRecords(userId: string | undefined): RegistrationRecord[] {
  return useRegistrationStore.getState().records.filter((record) => record.userId === userId);
}

/** The records of the signed-in account. */
export function useRegistrations(): RegistrationRecord[] {
  const userId = useProfile()?.id;
  const records = useRegistrationStore((state) => state.records);
  return records.filter((record) => record.userId === userId);
}
