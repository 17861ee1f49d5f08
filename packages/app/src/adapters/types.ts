import type { MapViewProps } from "@sassafras/map";
import type { ComponentType } from "react";

export type Unsubscribe = () => void;

export interface LocationPermission {
  status: "granted" | "denied" | "undetermined";
  /** True when the user shares only an approximate position. */
  isApproximate: boolean;
}

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyMeters: number | null;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface Heading {
  /** Clockwise from north, in [0, 360). */
  degrees: number;
  isReliable: boolean;
}

export interface LocationAdapter {
  getPermission: () => Promise<LocationPermission>;
  /** Asks for access while the app is in use. */
  requestPermission: () => Promise<LocationPermission>;
  hasServicesEnabled: () => Promise<boolean>;
  watchPosition: (
    onFix: (fix: LocationFix) => void,
    onError: (error: Error) => void,
  ) => Promise<Unsubscribe>;
  watchHeading: (onHeading: (heading: Heading) => void) => Promise<Unsubscribe>;
}

export type ConnectionType = "wifi" | "cellular" | "none";

export interface NetworkAdapter {
  getConnectionType: () => Promise<ConnectionType>;
  subscribe: (listener: (connectionType: ConnectionType) => void) => Unsubscribe;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** Paths are relative to the document directory. Operations that write create parent directories. */
export interface FileSystemAdapter {
  /** The absolute URI of path. It can change between launches, so it is never stored. */
  getUri: (path: string) => string;
  /** True for a file or a directory. */
  exists: (path: string) => Promise<boolean>;
  /** Names of the entries of a directory; empty when it does not exist. */
  listDirectory: (path: string) => Promise<string[]>;
  /** Rejects when the file does not exist, as do readBytes and getMd5. */
  readText: (path: string) => Promise<string>;
  readBytes: (path: string) => Promise<Uint8Array>;
  getMd5: (path: string) => Promise<string>;
  /** Replaces the file's content. Not atomic. */
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>;
  appendText: (path: string, text: string) => Promise<void>;
  /** Moves a file. Rejects when destinationPath exists. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Moves a file from outside the document directory, such as the image processor's output. */
  importFile: (sourceUri: string, destinationPath: string) => Promise<void>;
  /** Removes a file or a directory tree. Does nothing when it does not exist. */
  remove: (path: string) => Promise<void>;
  /** Rejects on a status other than 2xx and on abort, and may then leave a partial file. */
  download: (url: string, path: string, options: DownloadOptions) => Promise<void>;
  getAvailableBytes: () => Promise<number>;
}

export interface KeyValueStorageAdapter {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
}

export type SecureStorageAdapter = Pick<
  KeyValueStorageAdapter,
  "getItem" | "setItem" | "removeItem"
>;

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface PickedImage extends ImageFile {
  /** ISO date and time from the image's metadata, when it has one. */
  takenAt: string | null;
}

export type ImagePickerResult =
  { status: "picked"; images: PickedImage[] } | { status: "cancelled" } | { status: "denied" };

export interface ImagePickerAdapter {
  takePhoto: () => Promise<ImagePickerResult>;
  /** selectionLimit must be at least 1. */
  pickFromLibrary: (selectionLimit: number) => Promise<ImagePickerResult>;
  /** Images picked just before Android destroyed the activity. */
  getPendingImages: () => Promise<PickedImage[]>;
}

export interface ImageProcessorAdapter {
  /** Writes a JPEG without metadata to the cache, with neither side above maxDimension pixels. */
  encodeJpeg: (image: ImageFile, maxDimension: number) => Promise<ImageFile>;
}

export interface SharingAdapter {
  sharePhoto: (uri: string, caption: string) => Promise<void>;
  shareTextFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
}

export interface DatePickerProps {
  accessibilityLabel: string;
  /** Calendar dates, as YYYY-MM-DD. */
  value: string;
  maximumDate: string;
  onChange: (date: string) => void;
}

export interface CalendarEntry {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location: string;
  notes: string;
}

export interface CalendarAdapter {
  /** Opens the system's form for a new entry. Android never reports the outcome: "unknown". */
  addEntry: (entry: CalendarEntry) => Promise<"saved" | "cancelled" | "denied" | "unknown">;
}

export interface LinkingAdapter {
  /** Rejects when no app handles url. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  openMapsApp: (destination: { lat: number; lng: number; label: string }) => Promise<void>;
}

export interface HapticsAdapter {
  play: (feedback: "selection" | "success" | "warning") => void;
}

export interface KeepAwakeAdapter {
  activate: () => Promise<void>;
  deactivate: () => Promise<void>;
}

/** Everything that needs native code. Each entry point passes its own implementations. */
export interface Adapters {
  mapView: ComponentType<MapViewProps>;
  location: LocationAdapter;
  network: NetworkAdapter;
  fileSystem: FileSystemAdapter;
  keyValueStorage: KeyValueStorageAdapter;
  secureStorage: SecureStorageAdapter;
  imagePicker: ImagePickerAdapter;
  imageProcessor: ImageProcessorAdapter;
  sharing: SharingAdapter;
  /** A form field that shows the date and opens the platform's picker. */
  datePicker: ComponentType<DatePickerProps>;
  calendar: CalendarAdapter;
  linking: LinkingAdapter;
  haptics: HapticsAdapter;
  keepAwake: KeepAwakeAdapter;
}
