export * from "./camera";
export * from "./cameraController";
export * from "./clustering";
export * from "./colors";
export type * from "./types";
export * from "./UserLocationDot";
