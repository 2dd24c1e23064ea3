import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// No jurisdiction has this issuer identification number or this postal code.
const ISSUER_NUMBER = '999999';
export const STATE_CODE = 'FK';

function listNameElements({ familyName, givenName }, version) {
  if (version === 1) return [`DAA${familyName},${givenName}`];
  return [`DCS${familyName}`, version < 4 ? `DCT${givenName}` : `DAC${givenName}`];
}

/** Returns the text of a license's barcode in `version` (1 to 10) of the AAMVA standard. */
export function encodeAamva(holder, version) {
  const formatDate = (date) => format(parseISO(date), version === 1 ? 'yyyyMMdd' : 'MMddyyyy');
  const elements = [
    `DAQ${holder.documentNumber}`,
    ...listNameElements(holder, version),
    `DBB${formatDate(holder.birthDate)}`,
    `DBA${formatDate(holder.expiryDate)}`,
    ...['DCAD', 'DCBNONE', 'DCDNONE', 'DBC9', 'DAYBRO', 'DAU068 in'],
    ...['DAG100 SAMPLE STREET', 'DAIANYTOWN', `DAJ${STATE_CODE}`, 'DAK000000000'],
    ...['DCFSPECIMEN', 'DCGUSA', 'DDEN', 'DDFN', 'DDGN'],
  ];
  const subfile = `DL${elements.join('\n')}\r`;

  const padNumber = (number, length) => String(number).padStart(length, '0');
  const jurisdictionVersion = version === 1 ? '' : '00';
  const header = `@\n\x1e\rANSI ${ISSUER_NUMBER}${padNumber(version, 2)}${jurisdictionVersion}01`;
  const subfileOffset = header.length + 'DL00000000'.length;
  return `${header}DL${padNumber(subfileOffset, 4)}${padNumber(subfile.length, 4)}${subfile}`;
}
