import { visitDraftSchema, visitSchema } from "@sassafras/shared/visits/visit";

import { defineCollection } from "./storage";

export const visitRecords = defineCollection("visit", 1, visitSchema);
export const draftRecords = defineCollection("visitDraft", 1, visitDraftSchema);
