// Reads one JSON request per line from stdin and prints one JSON response per
// request. docs/verdict-rules.md describes the format.
import { parseRequest } from './parse-request';
import { replayRequest } from './replay-request';

/** Splits at LF only, since a JSON string may hold other line terminators. */
async function* readInputLines(): AsyncGenerator<string> {
  let partialLine = '';
  for await (const chunk of process.stdin.setEncoding('utf8')) {
    const lines = `${partialLine}${chunk}`.split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
  }
  yield partialLine;
}

async function main(): Promise<void> {
  let lineNumber = 0;
  for await (const line of readInputLines()) {
    lineNumber += 1;
    const requestText = line.trim();
    if (requestText === '') {
      continue;
    }
    try {
      console.log(JSON.stringify(replayRequest(parseRequest(requestText))));
    } catch (error) {
      const { message } = error as Error;
      console.log(JSON.stringify({ error: message, lineNumber }));
      process.exitCode = 1;
    }
  }
}

main();
