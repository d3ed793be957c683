import type { ReactNode } from 'react';
import { ScreenFrame } from '../../components';
import ScreenLinks from './ScreenLinks';

interface BlockedScanLayoutProps {
  children: ReactNode;
}

/** Shows `children` in place of the camera, and keeps the other screens reachable. */
export default function BlockedScanLayout({
  children,
}: BlockedScanLayoutProps) {
  return (
    <ScreenFrame>
      {children}
      <ScreenLinks />
    </ScreenFrame>
  );
}
