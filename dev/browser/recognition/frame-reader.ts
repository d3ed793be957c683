export interface RecognitionRequest {
  kind: 'barcode' | 'text';
  frame: ImageBitmap;
}

/** `text` is null if the frame holds nothing readable. */
export type RecognitionResponse = { text: string | null } | { error: string };

/** Starts the recognition worker, and returns a function that reads one frame in it. */
export function createFrameReader() {
  const worker = new Worker(
    new URL('./recognition-worker.ts', import.meta.url),
    { type: 'module' },
  );

  return async function readFrame(
    kind: RecognitionRequest['kind'],
    source: ImageBitmapSource,
  ): Promise<string | null> {
    const frame = await createImageBitmap(source);
    const request: RecognitionRequest = { kind, frame };
    const { port1, port2 } = new MessageChannel();
    const response = await new Promise<RecognitionResponse>(resolve => {
      port1.onmessage = event => resolve(event.data);
      worker.postMessage(request, [frame, port2]);
    });
    port1.close();
    if ('error' in response) {
      throw new Error(`Reading a ${kind} frame failed: ${response.error}`);
    }
    return response.text;
  };
}
