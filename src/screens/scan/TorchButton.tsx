import { useTranslation } from 'react-i18next';
import { Icon, Touchable } from '../../components';
import { useScannerControls } from '../../hooks';
import { createStyleHook, radii } from '../../themes';

export default function TorchButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTorchOn, toggleTorch } = useScannerControls();
  return (
    <Touchable
      role="switch"
      aria-label={t('scan.torch')}
      aria-checked={isTorchOn}
      onPress={toggleTorch}
      borderRadius={radii.pill}
      style={[styles.button, isTorchOn && styles.enabledButton]}
    >
      <Icon name="torch" size={26} color={isTorchOn ? 'background' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  button: {
    width: 56,
    height: 56,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  enabledButton: { backgroundColor: palette.text },
}));
