import {
  registrationRecordSchema,
  type RegistrationRecord,
} from "@sassafras/shared/events/registrationRecord";

import { useRegistrationStore } from "../../stores/registrationStore";
import { defineCollection } from "../storage";

type RecordTransform = (records: RegistrationRecord[]) => RegistrationRecord[];

const storedRecords = defineCollection("registration", 1, registrationRecordSchema);

let lastUpdate: Promise<unknown> = Promise.resolve();

export async function loadRegistrations(): Promise<void> {
  useRegistrationStore.setState({ records: (await storedRecords.readAll()).records });
}

async function applyTransform(transform: RecordTransform): Promise<void> {
  const previousRecords = useRegistrationStore.getState().records;
  const records = transform(previousRecords);
  for (const record of records) {
    if (!previousRecords.includes(record)) await storedRecords.write(record.id, record);
  }
  for (const { id } of previousRecords) {
    if (!records.some((record) => record.id === id)) await storedRecords.remove(id);
  }
  useRegistrationStore.setState({ records });
}

/**
 * Stores the result of transform, then shows it. Updates run one at a time, so that a reply from
 * the server cannot overwrite a cancellation that the user makes at the same moment.
 */
export function updateRecords(transform: RecordTransform): Promise<void> {
  const update = lastUpdate.then(() => applyTransform(transform));
  lastUpdate = Promise.allSettled([update]);
  return update;
}

export function updateRecord(id: string, changes: Partial<RegistrationRecord>): Promise<void> {
  return updateRecords((records) =>
    records.map((record) => (record.id === id ? { ...record, ...changes } : record)),
  );
}

export function removeRecord(id: string): Promise<void> {
  return updateRecords((records) => records.filter((record) => record.id !== id));
}
