const MAX_SCALE = 5;

/** x and y are the content's offset from the centre of its frame, after scaling. */
export const UNZOOMED = { scale: 1, x: 0, y: 0 };

/** Scales by factor, keeping the content under point (measured from the top left of frame) in place. */
export function zoomAt(zoom, factor, point, frame) {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (zoom.x + frame.width / 2 - point.x) * growth,
    y: (zoom.y + frame.height / 2 - point.y) * growth,
  };
  return panBy({ ...zoom, scale }, offset, frame);
}

/** Moves the content by offset, never so far that it uncovers frame. */
export function panBy({ scale, x, y }, offset, frame) {
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + offset.x, 0 - maxX, maxX),
    y: clampValue(y + offset.y, 0 - maxY, maxY),
  };
}

function clampValue(value, min, max) {
  return Math.max(min, Math.min(value, max));
}
