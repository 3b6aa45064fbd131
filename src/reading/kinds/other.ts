import {
  ADDRESSED,
  CERTIFICATE_NUMBER,
  CERTIFIED,
  COMPANY,
  LETTERHEAD,
  NAME,
  nameOf,
} from './common';
import { defineKind, family } from './kind';

export const OTHER_KINDS = family('other', [
  {
    id: 'warranty',
    label: 'Warranty',
    aliases: ['warranty', 'guarantee', 'warranty card', 'amc'],
    numberLabel: 'Warranty number',
    renewable: true,
    evidence: {
      titles: `
        (?:warranty|guarantee) (?:card|certificate|registration|plan|details)|
        (?:extended|limited|product) (?:warranty|guarantee)|certificate of (?:warranty|guarantee)|
        proof of coverage|^(?:warranty|guarantee)$|annual maintenance contract`,
      proofs: [
        'manufacturing defects?|defects in materials?|workmanship',
        '(?:warranty|guarantee) (?:period|valid|ends?|expires|expiry|start|is void)',
      ],
      topic: 'warranty|guarantee',
      signs: `
        warranty, warranted, guarantee, guaranteed, bought, registered, serial, imei, purchase,
        purchased, dealer, retailer, model, product, appliance, device, repair, replacement,
        service cent(?:re|er), defect, void, parts, compressor, installation, manufacturer,
        installed, unit, coverage`,
    },
    issuer: [{ label: 'brand|manufacturer' }, LETTERHEAD, COMPANY],
    holder: [
      ...nameOf('customer|purchaser|buyer|owner|plan holder'),
      NAME,
      { label: '(?:registered|issued|sold) to' },
      { after: '(?:bought|purchased|owned) by' },
      ...ADDRESSED,
    ],
    detail: [
      {
        label: `
          (?:product|item|appliance|unit|machine|goods|device|equipment)(?: name| description| covered)?`,
      },
      { label: 'model(?: name| #)?' },
      { after: 'that (?:the|your)|purchasing(?: the| an?)?|covers (?:the|your)|your' },
    ],
    dated: [
      { label: 'purchased?|sale|sold|bought' },
      'issue',
      'start',
      { label: 'invoice|installation' },
    ],
    expiry: {
      hasParts: true,
      subjects: 'limited',
      labels: '(?:warranty|guarantee|guaranteed|warranted) (?:up to|till|until)',
    },
  },
]);

/** What is read from a paper that fits no kind: only what it labels beyond doubt. */
export const UNKNOWN_KIND = defineKind('other', {
  id: 'unknown',
  label: 'Document',
  aliases: [],
  renewable: true,
  evidence: {
    titles: `
      certificate|card|licence|license|permit|pass|agreement|receipt|ticket|report|statement|
      affidavit|notice|(?<!privacy |return |refund )policy|deed|letter`,
    signs: '',
  },
  issuer: [LETTERHEAD],
  holder: [
    ...nameOf('member|holder|card holder|applicant|student|passenger|deceased'),
    NAME,
    CERTIFIED,
  ],
  expiry: { needsLabel: true, not: 'estimate|prices?|sale|policy|insurance|passport|visa|your' },
  numberLabels: [
    `(?:membership|member|permit|pass|licence|license) (?:#|id)|${CERTIFICATE_NUMBER}`,
  ],
});
