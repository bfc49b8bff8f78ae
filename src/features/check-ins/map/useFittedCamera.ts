import { useState } from 'react';

import type { MapCamera } from '../../../domain/geography/camera';

interface FittedCamera {
  /** The value for the map's `camera` prop. */
  targetCamera: MapCamera;
  /** What the map shows, including the owner's gestures. */
  visibleCamera: MapCamera;
  moveCamera(camera: MapCamera): void;
  reportCamera(camera: MapCamera): void;
}

function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  return (
    first.zoom === second.zoom &&
    first.center.lat === second.center.lat &&
    first.center.lng === second.center.lng
  );
}

/** Follows `fittedCamera` whenever its value changes, and otherwise leaves the map where the owner put it. */
export function useFittedCamera(fittedCamera: MapCamera): FittedCamera {
  const [lastFittedCamera, setLastFittedCamera] = useState(fittedCamera);
  const [targetCamera, setTargetCamera] = useState(fittedCamera);
  const [visibleCamera, setVisibleCamera] = useState(fittedCamera);

  function moveCamera(camera: MapCamera): void {
    // The copy has a new identity, so the map also returns to an earlier target.
    setTargetCamera({ ...camera });
    setVisibleCamera(camera);
  }

  if (!isSameCamera(fittedCamera, lastFittedCamera)) {
    setLastFittedCamera(fittedCamera);
    moveCamera(fittedCamera);
  }
  return { targetCamera, visibleCamera, moveCamera, reportCamera: setVisibleCamera };
}
