export * from "./client";
export * from "./errors";
export * from "./generated";
export * from "./generated/zod.gen";
