import { MessagePanel, ScrollBody } from '../../components';
import { useCanScan } from '../../hooks';
import PurchaseControls from './PurchaseControls';
import { useAccessSummary } from './useAccessSummary';

export default function PaywallContent() {
  const canScan = useCanScan();
  const { title, message } = useAccessSummary();
  return (
    <ScrollBody isCentered>
      <MessagePanel
        icon={canScan ? 'door' : 'lock'}
        title={title}
        message={message}
      />
      <PurchaseControls />
    </ScrollBody>
  );
}
