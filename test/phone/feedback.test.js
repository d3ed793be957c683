import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { triggerPattern } from 'react-native-haptic-feedback';
import { createPhoneFeedback } from '../../src/phone/phone-feedback';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({
  triggerPattern: jest.fn(),
}));

const feedback = createPhoneFeedback();

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['pass', [70]],
  ['review', [150, 150]],
  ['fail', [300, 300, 300]],
])('%s vibrates in pulses of %j ms', (verdict, expectedDurations) => {
  feedback.signalVerdict(verdict);

  const [pulses] = triggerPattern.mock.lastCall;
  expect(pulses.map(pulse => pulse.duration)).toEqual(expectedDurations);
});

test('pulses are separated by a gap', () => {
  feedback.signalVerdict('review');

  const [[first, second]] = triggerPattern.mock.lastCall;
  expect(second.time - first.duration).toBeGreaterThanOrEqual(100);
});

test('a verdict vibrates in silent mode', () => {
  feedback.signalVerdict('fail');

  const [, options] = triggerPattern.mock.lastCall;
  expect(options.ignoreAndroidSystemSettings).toBe(true);
});

test('setKeepAwake(true) keeps the screen on', () => {
  feedback.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('setKeepAwake(false) lets the screen turn off', () => {
  feedback.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
