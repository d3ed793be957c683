/** User actions on the PIN screens, for tests that render the whole app. */
import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../support/render-app';

export const PIN = '4827';
export const WRONG_PIN = '9156';

export async function submitPin(fieldLabel, pin, buttonName) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), pin);
  await pressControl(buttonName);
}

export async function enterNewPin(pin, repeatedPin = pin) {
  await submitPin('New PIN', pin, 'Next');
  await submitPin('Repeat the PIN', repeatedPin, 'Save PIN');
}

/** Starts on Scan, and ends on the unlocked Settings screen. */
export async function setPinInSettings(pin = PIN) {
  await pressControl('Settings');
  await pressControl('Set PIN');
  await enterNewPin(pin);
}

export async function unlockSettings(pin = PIN) {
  await submitPin('Manager PIN', pin, 'Unlock');
}
