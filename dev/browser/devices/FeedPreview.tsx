import { memo, type CSSProperties } from 'react';
import type { CameraFeed } from '../simulator/simulator-state';

interface FeedPreviewProps {
  feed: CameraFeed;
}

// Memoized because each render runs the ref callback again.
export default memo(function FeedPreview({ feed }: FeedPreviewProps) {
  if (feed.kind === 'webcam') {
    return (
      <video
        ref={video => {
          if (video) {
            video.srcObject = feed.stream;
          }
        }}
        autoPlay
        muted
        playsInline
        style={styles.webcam}
      />
    );
  }
  const { width, height } = feed.source;
  return (
    <canvas
      ref={canvas => {
        const context = canvas?.getContext('2d');
        context?.clearRect(0, 0, width, height);
        context?.drawImage(feed.source, 0, 0);
      }}
      width={width}
      height={height}
      style={styles.still}
    />
  );
});

const styles = {
  webcam: { width: '100%', height: '100%', objectFit: 'cover' },
  still: { width: '88%' },
} satisfies Record<string, CSSProperties>;
