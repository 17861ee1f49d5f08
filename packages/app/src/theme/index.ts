export * from "./colors";
export * from "./contrast";
export * from "./tokens";
export * from "./useTheme";
