import { nativeCamera } from './support/fake-native-camera';
import { workletConsole } from './support/fake-worklets';
import {
  createTextTarget,
  renderViewfinder,
  sendFrame,
  sendFrames,
} from './support/render-viewfinder';

let viewfinder;

beforeEach(async () => {
  viewfinder = await renderViewfinder({ target: createTextTarget(1) });
});

test('a frame and its native buffer are each released once', () => {
  const { frame, buffer } = sendFrame({ text: 'SAMPLE' });

  expect(buffer.release).toHaveBeenCalledTimes(1);
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

describe('when the recognizer throws', () => {
  beforeEach(() => {
    nativeCamera.recognizers[0].scanFrame = () => {
      throw new Error('The image is closed.');
    };
  });

  test('the frame and its native buffer are still released', () => {
    const { frame, buffer } = sendFrame({});

    expect(buffer.release).toHaveBeenCalledTimes(1);
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  test('a single failed frame is only logged', () => {
    sendFrame({});

    expect(workletConsole.error).toHaveBeenCalledTimes(1);
    expect(viewfinder.onFailure).not.toHaveBeenCalled();
  });

  test('repeated failures are reported once as a camera error', () => {
    sendFrames({}, 100);

    expect(viewfinder.onFailure.mock.calls).toEqual([['camera-error']]);
  });
});
