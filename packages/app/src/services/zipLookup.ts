import { findZipLocation, type ZipLocation } from "@sassafras/shared/preserves/zip";

export function lookUpZip(zip: string): ZipLocation | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loads the table on first use
  const { table } = require("../generated/zipTable.json") as { table: string };
  return findZipLocation(table, zip);
}
