export const website = {
  mapLabel: 'Map. Use the arrow keys to move it.',
  markersLabel: 'Sites on the map. Use the arrow keys to pick one.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
