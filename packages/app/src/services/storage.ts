import { z } from "zod";

import { getAdapters } from "../adapters/registry";

/** Records of one kind, stored one to a key as {version, data} under "sassafras.<name>.<id>". */
export interface RecordCollection<Data> {
  /** Null when the record is missing or unreadable. */
  read: (id: string) => Promise<Data | null>;
  /** An unreadable record is listed by id and left as it is. It hides no other record. */
  readAll: () => Promise<{ records: Data[]; unreadableIds: string[] }>;
  write: (id: string, data: Data) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

/** A collection with a single record. */
export interface SingleRecord<Data> {
  read: () => Promise<Data | null>;
  write: (data: Data) => Promise<void>;
  remove: () => Promise<void>;
}

/** Null when text is not JSON or does not match schema. */
export function parseJson<Data>(text: string, schema: z.ZodType<Data>): Data | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function defineCollection<Data>(
  name: string,
  version: number,
  schema: z.ZodType<Data>,
): RecordCollection<Data> {
  const keyPrefix = `sassafras.${name}.`;
  const envelopeSchema = z.object({ version: z.literal(version), data: schema });

  function parseRecord(text: string | null): Data | null {
    return text === null ? null : (parseJson(text, envelopeSchema)?.data ?? null);
  }

  return {
    read: async (id) => parseRecord(await getAdapters().keyValueStorage.getItem(keyPrefix + id)),
    readAll: async () => {
      const storage = getAdapters().keyValueStorage;
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const records: Data[] = [];
      const unreadableIds: string[] = [];
      for (const [key, text] of await storage.multiGet(keys)) {
        const record = parseRecord(text);
        if (record === null) unreadableIds.push(key.slice(keyPrefix.length));
        else records.push(record);
      }
      return { records, unreadableIds };
    },
    write: (id, data) =>
      getAdapters().keyValueStorage.setItem(keyPrefix + id, JSON.stringify({ version, data })),
    remove: (id) => getAdapters().keyValueStorage.removeItem(keyPrefix + id),
  };
}

export function defineRecord<Data>(
  name: string,
  version: number,
  schema: z.ZodType<Data>,
): SingleRecord<Data> {
  const collection = defineCollection(name, version, schema);
  const id = "current";
  return {
    read: () => collection.read(id),
    write: (data) => collection.write(id, data),
    remove: () => collection.remove(id),
  };
}
