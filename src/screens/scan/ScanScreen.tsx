import { StyleSheet, View } from 'react-native';
import { useScanner } from '../../hooks';
import PaywallContent from '../billing/PaywallContent';
import ResultScreen from '../result/ResultScreen';
import ResultTransition from '../result/ResultTransition';
import AimingOverlay from './AimingOverlay';
import BlockedScanLayout from './BlockedScanLayout';
import CameraProblemPanel from './CameraProblemPanel';
import CardFrontOverlay from './CardFrontOverlay';

/**
 * Hosts the camera. Each step of a scan, Result included, is drawn over it
 * instead of being a route, so the camera never restarts between guests.
 */
export default function ScanScreen() {
  const { Viewfinder, ...scanner } = useScanner();

  function renderStep() {
    if (scanner.resultScan) {
      return (
        <ResultScreen
          scan={scanner.resultScan}
          readerStatus={scanner.hasCamera ? scanner.readerStatus : null}
          onRescan={scanner.rescanDocument}
        />
      );
    }
    if (scanner.pendingHolder) {
      return (
        <CardFrontOverlay
          holder={scanner.pendingHolder}
          readerStatus={scanner.readerStatus}
          onSkip={scanner.skipCardFront}
        />
      );
    }
    if (!scanner.canScan) {
      return (
        <BlockedScanLayout>
          <PaywallContent />
        </BlockedScanLayout>
      );
    }
    if (scanner.cameraProblem) {
      return (
        <BlockedScanLayout>
          <CameraProblemPanel
            problem={scanner.cameraProblem}
            onResolve={scanner.resolveCameraProblem}
          />
        </BlockedScanLayout>
      );
    }
    return <AimingOverlay readerStatus={scanner.readerStatus} />;
  }

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        {scanner.hasCamera && <Viewfinder {...scanner.viewfinderProps} />}
      </View>
      <ResultTransition scan={scanner.resultScan}>
        {renderStep()}
      </ResultTransition>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
