import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { nativeCamera } from './support/fake-native-camera';
import { flushScheduledCalls } from './support/fake-worklets';
import {
  createTextTarget,
  processFrame,
  recognizeFrame,
  renderViewfinder,
  sendFrame,
  sendFrames,
} from './support/render-viewfinder';

describe.each([
  ['published', false],
  ['patched', true],
])('captures are isolated on the %s recognizer', (_variant, isPatched) => {
  beforeEach(() => {
    nativeCamera.isRecognizerPatched = isPatched;
  });

  test('a result cached in one capture is not delivered in the next', async () => {
    const viewfinder = await renderViewfinder({ target: createTextTarget(1) });
    recognizeFrame('FIRST GUEST');

    await viewfinder.setProps({ target: createTextTarget(2) });
    recognizeFrame('SECOND GUEST');
    sendFrame({});

    expect(viewfinder.onText.mock.calls).toEqual([['SECOND GUEST', 2]]);
  });

  test('a recognition that finishes after its capture ended is not delivered', async () => {
    const viewfinder = await renderViewfinder({ target: createTextTarget(1) });
    sendFrame({ text: 'FIRST GUEST' });

    await viewfinder.setProps({ target: createTextTarget(2) });
    recognizeFrame('SECOND GUEST');
    sendFrame({});

    expect(viewfinder.onText.mock.calls).toEqual([['SECOND GUEST', 2]]);
  });

  test('text still queued for the JavaScript thread is dropped with its capture', async () => {
    const viewfinder = await renderViewfinder({ target: createTextTarget(1) });
    recognizeFrame('FIRST GUEST');
    processFrame({});

    await viewfinder.setProps({ target: createTextTarget(2) });
    flushScheduledCalls();

    expect(viewfinder.onText).not.toHaveBeenCalled();
  });

  test('a result cached before the camera stopped is not delivered after it restarts', async () => {
    const viewfinder = await renderViewfinder({ target: createTextTarget(1) });
    recognizeFrame('FIRST GUEST');

    await viewfinder.setProps({ isActive: false });
    await viewfinder.setProps({ isActive: true });
    recognizeFrame('SECOND GUEST');
    sendFrame({});

    expect(viewfinder.onText.mock.calls).toEqual([['SECOND GUEST', 1]]);
  });

  test('text carries the id of its own capture in any interleaving of the threads', async () => {
    const deliveries = [];
    const stepNames = fc.constantFrom('frame', 'finish', 'flush', 'next');

    async function runSteps(names) {
      let captureId = 1;
      const { onText, setProps } = await renderViewfinder({
        target: createTextTarget(captureId),
      });
      const steps = {
        frame: () => processFrame({ text: `GUEST ${captureId}` }),
        finish: () =>
          nativeCamera.recognizers.forEach(each => each.finishRecognition()),
        flush: flushScheduledCalls,
        next() {
          captureId += 1;
          return setProps({ target: createTextTarget(captureId) });
        },
      };
      for (const name of [...names, 'flush']) {
        await steps[name]();
      }
      screen.unmount();
      deliveries.push(...onText.mock.calls);
    }

    const sequences = fc.sample(fc.array(stepNames, { minLength: 60 }), {
      seed: 1,
      numRuns: 20,
    });
    for (const names of sequences) {
      await runSteps(names);
    }

    expect(deliveries.length).toBeGreaterThan(10);
    expect(deliveries.filter(([text, id]) => text !== `GUEST ${id}`)).toEqual(
      [],
    );
  });
});

describe('within a capture', () => {
  let viewfinder;

  beforeEach(async () => {
    viewfinder = await renderViewfinder({ target: createTextTarget(7) });
  });

  test('one recognition is delivered once, however many frames follow it', () => {
    recognizeFrame('DOB 01/02/2000');
    sendFrames({ text: 'DOB 01/02/2000' }, 5);

    expect(viewfinder.onText.mock.calls).toEqual([['DOB 01/02/2000', 7]]);
  });

  test('two frames with identical text and geometry are both delivered', () => {
    recognizeFrame('DOB 01/02/2000');
    recognizeFrame('DOB 01/02/2000');
    sendFrame({});

    expect(viewfinder.onText.mock.calls).toEqual([
      ['DOB 01/02/2000', 7],
      ['DOB 01/02/2000', 7],
    ]);
  });

  test('a frame without text is not delivered', () => {
    recognizeFrame('');
    sendFrame({});

    expect(viewfinder.onText).not.toHaveBeenCalled();
  });

  test('a new target object and callback keep the recognition in progress', async () => {
    const onText = jest.fn();
    recognizeFrame('SAMPLE\nJORDAN');

    await viewfinder.setProps({ target: createTextTarget(7), onText });
    sendFrame({});

    expect(onText.mock.calls).toEqual([['SAMPLE\nJORDAN', 7]]);
  });
});

test('Quick Scan creates no text recognizer', async () => {
  await renderViewfinder({ target: { kind: 'barcode' } });

  expect(nativeCamera.recognizers).toEqual([]);
});

test('the frame callback is removed when a capture ends', async () => {
  const viewfinder = await renderViewfinder({ target: createTextTarget(1) });

  await viewfinder.setProps({ target: { kind: 'none' } });

  expect(nativeCamera.frameOutput.onFrame).toBeUndefined();
});
