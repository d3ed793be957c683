import { createCardFrontCapture } from '../../src/screening/card-front/card-front-capture';
import { readLicense } from '../../src/screening/license/read-license';
import { assessDocument } from '../../src/screening/verdict/assess-document';
import cases from '../cases/card-fronts.json';

test.each(cases)('$id: $about', ({ input, expect: expected }) => {
  const capture = createCardFrontCapture(readLicense(input.barcode).reading);
  const reading = input.frontFrames.map(frame => capture.addFrame(frame)).pop();

  const { verdict, flags } = assessDocument(reading, input);

  expect({ verdict, flags: flags.map(flag => flag.code) }).toEqual(expected);
});
