.preview-map.leaflet-container {
  position: absolute;
  inset: 0;
  /* A stacking context keeps Leaflet's panes below the app's controls. */
  z-index: 0;
  background: transparent;
}

/* Leaflet adds the tiles' colors, which would turn two stacked layers white. */
.preview-map .leaflet-layer {
  isolation: isolate;
}

.preview-map[data-dots='hidden'] .marker-dot {
  display: none;
}
