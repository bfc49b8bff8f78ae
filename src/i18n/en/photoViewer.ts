export const photoViewer = {
  previous: 'Previous photo',
  next: 'Next photo',
  photo: 'Photo {{number}} of {{total}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
