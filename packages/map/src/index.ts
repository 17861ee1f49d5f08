export * from "./camera";
export * from "./cameraController";
export * from "./clustering";
export * from "./colors";
export * from "./hitTesting";
export type * from "./types";
export * from "./UserLocationDot";
