import type { PageText } from '../types/page';
import type { Proposal } from '../types/proposal';
import { classify } from './classify';
import { monthOf, readDetail } from './fields/detail';
import { readHolder } from './fields/holder';
import { readIssuer } from './fields/issuer';
import { readNamingDate } from './fields/namingDate';
import { readOwnNumber, readPreviousPolicyNumber } from './fields/ownNumber';
import { readPlate } from './fields/plate';
import { printedDates } from './fields/printedDates';
import { readValidity } from './fields/validity';
import { readVehicleModel } from './fields/vehicleModel';
import { cite } from './layout/findings';
import { layOut } from './layout/layOut';
import { readMachineZone } from './machineZone';

/**
 * What a document says about itself, with the place where each value is printed.
 * `region` is an ISO country code, the last resort for telling day from month.
 */
export function proposeDocument(pages: PageText[], region: string): Proposal {
  const paper = layOut(pages);
  const anyZone = readMachineZone(paper);
  const { kind, docType } = classify(paper, anyZone);
  // A policy may have a copy of a passport attached, whose lines are not the policy's.
  const zone = anyZone && kind.evidence.machineCodes?.includes(anyZone.code) ? anyZone : null;

  const dates = printedDates(paper, region);
  const validity = readValidity(paper, dates, kind, zone);
  const [expiry, ...otherExpiries] = validity.ends;
  const dated = readNamingDate(paper, dates, kind, validity);

  const holder = readHolder(paper, kind, zone);
  const issuer = readIssuer({ paper, kind, holder, zone });
  const number = zone?.number ?? readOwnNumber(paper, kind);
  const plate = kind.hasPlate ? readPlate(paper) : null;
  const model = kind.detail === 'vehicle' ? readVehicleModel(paper) : null;

  const detail = () => {
    if (kind.detail === 'vehicle') return model && !model.doubtful ? model : (plate ?? model);
    if (kind.detail === 'month') return monthOf(dated);
    return readDetail(paper, kind.detail, { issuer, holder });
  };

  return {
    kind: kind.id,
    docType: cite(paper, docType),
    detail: cite(paper, detail()),
    issuer: cite(paper, issuer),
    year: cite(paper, dated && { ...dated, value: dated.year }),
    owner: cite(paper, holder),
    expiry: cite(paper, expiry),
    otherExpiries: otherExpiries.flatMap((end) => cite(paper, end) ?? []),
    issueDate: cite(paper, dated?.date ? { ...dated, value: dated.date } : null),
    idNumber: kind.numberField === 'idNumber' ? cite(paper, number) : null,
    policyNumber: kind.numberField === 'policyNumber' ? cite(paper, number) : null,
    previousPolicyNumber: kind.isPolicy ? cite(paper, readPreviousPolicyNumber(paper)) : null,
    registrationNo: cite(paper, plate),
    vehicleModel: cite(paper, model),
  };
}
