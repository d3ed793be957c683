import { useEffect, useRef, type CSSProperties } from 'react';
import type { CameraFeed } from '../simulator/simulator-state';

const CANVAS_WIDTH_PX = 720;

function drawStill(canvas: HTMLCanvasElement, image: ImageBitmap): void {
  canvas.width = CANVAS_WIDTH_PX;
  canvas.height = (CANVAS_WIDTH_PX * image.height) / image.width;
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
}

interface FeedPreviewProps {
  feed: CameraFeed;
}

export default function FeedPreview({ feed }: FeedPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const canvas = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (feed.kind === 'webcam') {
      video.current!.srcObject = feed.stream;
    } else {
      drawStill(canvas.current!, feed.source);
    }
  }, [feed]);

  return feed.kind === 'webcam' ? (
    <video ref={video} autoPlay muted playsInline style={styles.webcam} />
  ) : (
    <canvas ref={canvas} style={styles.still} />
  );
}

const styles = {
  webcam: { width: '100%', height: '100%', objectFit: 'cover' },
  still: { width: '88%' },
} satisfies Record<string, CSSProperties>;
