import {
  type Camera,
  CameraController,
  getViewport,
  type LatLng,
  type MapViewProps,
  type Size,
  type TileSource,
} from "@sassafras/map";
import type { FileStore } from "@sassafras/stand-ins/fileStore";
import { defaults as createDefaultInteractions } from "ol/interaction/defaults";
import VectorLayer from "ol/layer/Vector";
import OpenLayersMap from "ol/Map";
import VectorSource from "ol/source/Vector";
import View from "ol/View";

import type { VisibleMap } from "../bridge";
import { toCoordinate, toLatLng } from "./features";
import { createTileLayer } from "./tileLayer";

const ANIMATION_DURATION_MS = 350;

/** One OpenLayers map, with its events translated to the callbacks of MapViewProps. */
export class MapSurface {
  readonly shapes = new VectorSource();
  readonly accuracyCircle = new VectorSource();
  readonly camera: CameraController;
  readonly map = new OpenLayersMap({
    controls: [],
    interactions: createDefaultInteractions({ altShiftDragRotate: false, pinchRotate: false }),
    layers: [this.shapes, this.accuracyCircle].map(
      (source) =>
        new VectorLayer({ source, updateWhileAnimating: true, updateWhileInteracting: true }),
    ),
    view: new View({ enableRotation: false, multiWorld: true }),
  });
  // Undefined only for a map in a worker.
  private readonly element = this.map.getViewport() as HTMLElement;
  private isDragging = false;
  private loadedTileCount = 0;

  constructor(
    private props: MapViewProps,
    onSecondaryPress: (position: LatLng) => void,
  ) {
    const { map } = this;
    const { element } = this;
    this.camera = new CameraController(props);
    this.camera.attachView((camera, _size, isAnimated) => this.moveCamera(camera, isAnimated));

    map.on("change:size", () => this.camera.setSize(this.getSize()));
    map.on("moveend", () => this.camera.reportCameraAtRest(this.getCamera()));
    map.on("loadstart", () => element.toggleAttribute("data-loading", true));
    map.on("loadend", () => element.toggleAttribute("data-loading", false));
    map.on("pointerdrag", () => this.handleDrag());
    map.on("click", ({ coordinate, originalEvent: { target } }) => {
      const isOnMarker = target instanceof Element && target.closest(".map-marker button");
      if (!isOnMarker && this.props.isInteractive !== false) {
        this.props.onPress?.(toLatLng(coordinate));
      }
    });
    element.addEventListener("wheel", () => this.camera.reportGesture(), { passive: true });
    element.addEventListener("pointerdown", () => (this.isDragging = false));
    element.addEventListener("click", (event) => {
      // A drag that starts on a marker ends with a click on it.
      if (this.isDragging) event.stopPropagation();
    });
    element.addEventListener("contextmenu", (event) => {
      event.preventDefault();
      onSecondaryPress(toLatLng(map.getEventCoordinate(event)));
    });
  }

  setProps(props: MapViewProps): void {
    const view = this.map.getView();
    if (view.getMinZoom() !== props.minZoom) view.setMinZoom(props.minZoom);
    if (view.getMaxZoom() !== props.maxZoom) view.setMaxZoom(props.maxZoom);
    this.map.getInteractions().forEach((item) => item.setActive(props.isInteractive ?? true));
    this.props = props;
    this.camera.setProps(props);
  }

  /** Returns a function that removes the tiles. */
  addTiles(tiles: TileSource, files: FileStore): () => void {
    const layer = createTileLayer(tiles, files, () => (this.loadedTileCount += 1));
    this.loadedTileCount = 0;
    this.map.addLayer(layer);
    return () => void this.map.removeLayer(layer);
  }

  getVisibleMap(): VisibleMap | null {
    const { left, top, width } = this.element.getBoundingClientRect();
    if (width === 0) return null;
    return {
      props: this.props,
      loadedTileCount: this.loadedTileCount,
      viewport: getViewport(this.getCamera(), this.getSize()),
      getPoint: (position) => {
        this.map.renderSync();
        const [x = 0, y = 0] = this.map.getPixelFromCoordinate(toCoordinate(position));
        return { x: left + x, y: top + y };
      },
    };
  }

  private getSize(): Size {
    const [width = 0, height = 0] = this.map.getSize() ?? [];
    return { width, height };
  }

  private getCamera(): Camera {
    const view = this.map.getView();
    return { center: toLatLng(view.getCenter() ?? [0, 0]), zoom: view.getZoom() ?? 0 };
  }

  private moveCamera({ center, zoom }: Camera, isAnimated: boolean): void {
    const view = this.map.getView();
    view.cancelAnimations();
    if (isAnimated && !matchMedia("(prefers-reduced-motion: reduce)").matches) {
      view.animate({ center: toCoordinate(center), zoom, duration: ANIMATION_DURATION_MS });
    } else {
      view.setZoom(zoom);
      view.setCenter(toCoordinate(center));
    }
  }

  private handleDrag(): void {
    if (this.isDragging || this.props.isInteractive === false) return;
    this.isDragging = true;
    this.camera.reportGesture();
    this.props.onPan?.();
  }
}
