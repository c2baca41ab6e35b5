/* The map's container sets both colours from the theme. */
.leaflet-container .leaflet-control-scale-line {
  border-width: 1px;
  border-color: currentColor;
  background: var(--scale-background);
  text-shadow: none;
}
