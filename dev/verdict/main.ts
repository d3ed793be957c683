// Reads one JSON request per line from stdin and prints one JSON response per
// request. docs/verdict-rules.md describes the format.
import { createInterface } from 'node:readline';
import { parseRequest } from './parse-request';
import { replayRequest } from './replay-request';

async function main(): Promise<void> {
  const lines = createInterface({ input: process.stdin, crlfDelay: Infinity });
  let lineNumber = 0;
  for await (const line of lines) {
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
