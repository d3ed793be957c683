import { useTranslation } from 'react-i18next';
import { MessagePanel, PillButton, ScrollBody } from '../../components';
import type { CameraProblem } from '../../hooks';

interface CameraProblemPanelProps {
  problem: CameraProblem;
  onResolve(): void;
}

export default function CameraProblemPanel({
  problem,
  onResolve,
}: CameraProblemPanelProps) {
  const { t } = useTranslation();
  return (
    <ScrollBody isCentered>
      <MessagePanel
        icon="camera"
        title={t(`scan.camera.${problem}.title`)}
        message={t(`scan.camera.${problem}.message`)}
      >
        <PillButton
          label={t(`scan.camera.${problem}.action`)}
          onPress={onResolve}
        />
      </MessagePanel>
    </ScrollBody>
  );
}
