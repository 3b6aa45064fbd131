import * as sample from '../../dev/sample/papers';
import { textPdf } from './files';

const asPdf =
  <Options>(defaultName: string, linesOf: (options?: Options) => string[]) =>
  (options?: Options & { fileName?: string }) =>
    textPdf(options?.fileName ?? defaultName, linesOf(options));

export const panCard = asPdf('pan.pdf', sample.panCard);
export const passport = asPdf('passport.pdf', sample.passport);
export const carPolicy = asPdf('car-policy.pdf', sample.carPolicy);
export const healthPolicy = asPdf('health-policy.pdf', sample.healthPolicy);
export const premiumReceipt = asPdf('receipt.pdf', sample.premiumReceipt);
export const pucCertificate = asPdf('puc.pdf', sample.pucCertificate);
export const letter = asPdf('letter.pdf', sample.letter);
