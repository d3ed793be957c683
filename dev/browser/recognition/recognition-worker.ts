import { decodeBarcode } from './decode-barcode';
import type { RecognitionRequest, RecognitionResponse } from './frame-reader';
import { recognizeText } from './recognize-text';

async function handleRequest({
  kind,
  frame,
}: RecognitionRequest): Promise<RecognitionResponse> {
  try {
    const readText = kind === 'barcode' ? decodeBarcode : recognizeText;
    return { text: await readText(frame) };
  } catch (error) {
    return { error: String(error) };
  } finally {
    frame.close();
  }
}

self.onmessage = async (event: MessageEvent<RecognitionRequest>) => {
  event.ports[0].postMessage(await handleRequest(event.data));
};
