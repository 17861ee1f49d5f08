import { findZipLocation, type ZipLocation } from "@sassafras/shared/preserves/zip";

export function lookUpZip(zip: string): ZipLocation | null {
  // Required here so that the table loads on first use, not at launch.
  const { table } = require("../generated/zipTable.json") as { table: string };
  return findZipLocation(table, zip);
}
