import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url));
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const SAMPLE_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/sample");
export const SERVER_EXECUTABLE = path.join(
  SERVER_DIRECTORY,
  "bin",
  process.platform === "win32" ? "sassafras.exe" : "sassafras",
);

/** The state of `npm run dev`, which belongs to this checkout. */
export const DEVELOPMENT_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache/development");
/** The prepared sample, which several checkouts can share. */
export const CACHE_DIRECTORY = path.resolve(
  process.env.SASSAFRAS_CACHE_DIRECTORY ?? path.join(ROOT_DIRECTORY, ".cache/sample"),
);
