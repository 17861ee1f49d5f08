import type { LatLng } from "@sassafras/shared/geo/distance";
import { ARRIVAL_MARGIN_METERS, isChoiceCurrent } from "@sassafras/shared/trails/parking";
import type { TrackedPosition } from "@sassafras/shared/trails/tracking";
import { z } from "zod";

import { useParkingStore } from "../stores/parkingStore";
import { showToast } from "./prompts";
import { defineCollection } from "./storage";

const parkingRecords = defineCollection(
  "parking",
  1,
  z.object({
    preserveId: z.string(),
    lat: z.number(),
    lng: z.number(),
    chosenAt: z.iso.datetime(),
  }),
);

export async function loadParkingChoices(): Promise<void> {
  const { records } = await parkingRecords.readAll();
  useParkingStore.setState({
    choicesByPreserveId: Object.fromEntries(records.map((choice) => [choice.preserveId, choice])),
  });
}

/** Makes the lot nearest position the target of "Back to parking" for the rest of the day. */
export function chooseParking(preserveId: string, { lat, lng }: LatLng): void {
  const choice = { preserveId, lat, lng, chosenAt: new Date().toISOString() };
  useParkingStore.setState(({ choicesByPreserveId }) => ({
    choicesByPreserveId: { ...choicesByPreserveId, [preserveId]: choice },
  }));
  parkingRecords
    .write(preserveId, choice)
    .catch(() => showToast("Your parking lot will be forgotten if the app closes."));
}

/** Chooses the parking from the day's first position at the preserve. */
export function recordArrival(preserveId: string, position: TrackedPosition): void {
  const choice = useParkingStore.getState().choicesByPreserveId[preserveId];
  if (position.metersOutside > ARRIVAL_MARGIN_METERS || isChoiceCurrent(choice, new Date())) return;
  chooseParking(preserveId, position.fix);
}
