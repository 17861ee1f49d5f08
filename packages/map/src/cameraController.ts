import {
  type Camera,
  clampZoom,
  getCameraForBounds,
  getCameraForPosition,
  getViewport,
  type Size,
} from "./camera";
import type { MapHandle, MapViewProps } from "./types";

type CameraProps = Pick<
  MapViewProps,
  "initialBounds" | "padding" | "minZoom" | "maxZoom" | "onViewportChange"
>;
export type CameraMover = (camera: Camera, size: Size, isAnimated: boolean) => void;

/** The camera rules that every implementation of the map shares. */
export class CameraController {
  private size: Size | null = null;
  private camera: Camera | null = null;
  /** Kept so that a request made before layout is not lost. Null after a gesture. */
  private request: ((size: Size) => Camera) | null = (size) =>
    getCameraForBounds(this.props.initialBounds, size, this.props.padding, this.props);

  private moveCamera: CameraMover | null = null;

  constructor(private props: CameraProps) {}

  readonly handle: MapHandle = {
    fitBounds: (bounds, padding) => {
      this.request = (size) =>
        getCameraForBounds(bounds, size, padding ?? this.props.padding, this.props);
      this.applyRequest(true);
    },
    centerOn: (position, zoom) => {
      const previousRequest = this.camera ? null : this.request;
      this.request = (size) => {
        const currentZoom = (this.camera ?? previousRequest?.(size))?.zoom ?? this.props.minZoom;
        const targetZoom = clampZoom(zoom ?? currentZoom, this.props);
        return getCameraForPosition(position, targetZoom, this.props.padding);
      };
      this.applyRequest(true);
    },
  };

  setProps(props: CameraProps): void {
    this.props = props;
  }

  /** Ignores an empty size, which a hidden screen has. */
  setSize(size: Size): void {
    const isUnchanged = size.width === this.size?.width && size.height === this.size.height;
    if (size.width === 0 || size.height === 0 || isUnchanged) return;
    this.size = size;
    this.applyRequest(false);
  }

  /** Null before layout. */
  getCamera(): Camera | null {
    return this.camera;
  }

  /** Connects a view that is ready for commands, and moves it to the current camera. */
  attachView(moveCamera: CameraMover): void {
    this.moveCamera = moveCamera;
    if (this.camera && this.size) moveCamera(this.camera, this.size, false);
  }

  reportGesture(): void {
    this.request = null;
  }

  reportCameraAtRest(camera: Camera): void {
    if (!this.size) return;
    this.camera = camera;
    this.props.onViewportChange?.(getViewport(camera, this.size));
  }

  private applyRequest(isAnimated: boolean): void {
    if (!this.size || !this.request) return;
    this.camera = this.request(this.size);
    this.moveCamera?.(this.camera, this.size, isAnimated);
  }
}
