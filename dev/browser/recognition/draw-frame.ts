/** Draws `frame` on white, rotated, with its longer side scaled to `sizePx`. */
export function drawFrame(
  frame: ImageBitmap,
  sizePx: number,
  angleDegrees = 0,
): OffscreenCanvasRenderingContext2D {
  const scale = sizePx / Math.max(frame.width, frame.height);
  const width = frame.width * scale;
  const height = frame.height * scale;
  const angle = (angleDegrees * Math.PI) / 180;
  const sine = Math.abs(Math.sin(angle));
  const cosine = Math.cos(angle);

  const canvas = new OffscreenCanvas(
    Math.ceil(width * cosine + height * sine),
    Math.ceil(width * sine + height * cosine),
  );
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(angle);
  context.drawImage(frame, -width / 2, -height / 2, width, height);
  return context;
}
