import path from "node:path";

import { runWithLock } from "./cache";
import { runCommand } from "./commands";
import { hashFiles } from "./files";
import { SERVER_DIRECTORY, SERVER_EXECUTABLE } from "./paths";

const GO_OPTIONS = { cwd: SERVER_DIRECTORY, env: { CGO_ENABLED: "0" } };
const LINE_PREFIX = "source:";
// Prints one line for each file that is compiled or embedded into a package of this module.
const SOURCE_FILES_TEMPLATE = `{{if and .Module .Module.Main}}${["GoFiles", "EmbedFiles"]
  .map((field) => `{{range .${field}}}${LINE_PREFIX}{{$.Dir}}/{{.}}\n{{end}}`)
  .join("")}{{end}}`;

export async function buildServer(): Promise<void> {
  // Without -buildvcs=false, every commit would link the executable again.
  const buildArguments = ["build", "-buildvcs=false", "-o", SERVER_EXECUTABLE, "./cmd/sassafras"];
  await runWithLock(SERVER_EXECUTABLE, () => runCommand("go", buildArguments, GO_OPTIONS));
}

/** Returns a hash of a Go package and of every package of the server that it imports. */
export async function hashGoPackage(packagePath: string, salt: string): Promise<string> {
  const output = await runCommand(
    "go",
    ["list", "-deps", "-f", SOURCE_FILES_TEMPLATE, packagePath],
    GO_OPTIONS,
  );
  const sourceFiles = output
    .split("\n")
    .filter((line) => line.startsWith(LINE_PREFIX))
    .map((line) => path.relative(SERVER_DIRECTORY, line.slice(LINE_PREFIX.length)));
  return hashFiles(SERVER_DIRECTORY, sourceFiles.sort(), salt);
}
