import moment from 'moment';
import { JURISDICTIONS, type License } from './licenses';

/** Encodes `license` as an AAMVA version 10 payload with one DL subfile. */
export function encodeLicensePayload(license: License): string {
  const { issuerNumber, country } = JURISDICTIONS[license.jurisdiction];
  const dateFormat = country === 'CAN' ? 'YYYYMMDD' : 'MMDDYYYY';
  const elements = [
    `DAQ${license.documentNumber}`,
    `DCS${license.lastName}`,
    'DDEN',
    `DAC${license.firstName}`,
    'DDFN',
    'DAG12 EXAMPLE ROW',
    'DAIPORT DEMO',
    `DAJ${license.jurisdiction}`,
    `DCG${country}`,
    'DCFSPECIMEN',
    `DBB${moment(license.dob).format(dateFormat)}`,
    `DBA${moment(license.expiry).format(dateFormat)}`,
  ];
  const subfile = `DL${elements.join('\n')}\r`;
  const header = `@\n\x1e\rANSI ${issuerNumber}100001`;
  const directory = `DL0031${String(subfile.length).padStart(4, '0')}`;
  const payload = header + directory + subfile;
  return license.isDamaged
    ? payload.slice(0, payload.indexOf('\nDBB'))
    : payload;
}
