.map {
  position: absolute;
  inset: 0;
  user-select: none;
}

/* Only a marker's button receives presses. All others reach the map. */
.map-marker,
.map-marker * {
  pointer-events: none !important;
}

.map-marker button {
  display: block;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
  pointer-events: auto !important;
}

.map-marker-content {
  display: flex;
  width: max-content;
}

.map-marker-topmost {
  z-index: 1;
}
