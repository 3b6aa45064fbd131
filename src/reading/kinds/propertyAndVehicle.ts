import {
  ACCOUNT_NUMBER,
  ADDRESSED,
  CERTIFICATE_NUMBER,
  COMPANY,
  COUNCIL,
  GOVERNMENT,
  LETTERHEAD,
  NAME,
  nameOf,
  OWN_LINE,
  PAID_ON,
  RECEIPT_NUMBER,
  RECEIVED_FROM,
  SMALL_PRINT,
} from './common';
import { family, type Source, type Wording } from './kind';

/** A party to a deed: named in a table, or in a sentence that ends by giving their role. */
const party = (roles: Wording): Source[] => [...nameOf(roles), { party: roles }];
const EXECUTED = {
  label: `
    made|executed|entered into|date of (?:execution|agreement|registration)|
    (?:agreement|execution|registration) date|registered on`,
};

export const PROPERTY_AND_VEHICLE_KINDS = family('property_vehicle', [
  {
    id: 'vehicle_registration',
    label: 'Vehicle RC',
    aliases: ['rc', 'rc book', 'registration certificate', 'vehicle registration', 'v5c'],
    numberLabel: 'Registration number',
    vehicleSlot: 'registration',
    paperSize: 'card',
    renewable: true,
    evidence: {
      titles: `
        certificate of registration|registration (?:certificate|card|document|receipt)|
        vehicle (?:registration|particulars|licence|license)|certificate of title|
        registration of vehicles?|form 23 ?a?|v5c|zulassungsbescheinigung|
        certificat d immatriculation|kentekenbewijs`,
      needs: [
        `
          vehicle|chassis|vin|maker?|model|fuel|engine|plate|zulassungsbescheinigung|
          immatriculation|kentekenbewijs`,
      ],
      topic: 'vehicles?',
      signs: `
        chassis, ch #, vin, (?:engine|motor|e) #, fuel, maker, make, mfr, mfg, model, vehicle,
        vehicle class, body, unladen, ulw, wheel base, seating, cylinder, cubic,
        (?:registering|registration) authority, rto, dmv, owner, keeper, colou?r, regn,
        registration, plate, fitness, transport`,
      against: ['premium'],
    },
    issuer: GOVERNMENT,
    holder: [
      ...nameOf('(?:registered |regd )?(?:owner|keeper|operator)|registrant'),
      NAME,
      { surname: 'c 1 1', given: 'c 1 2' },
      { label: 'c\\.1' },
      ...ADDRESSED,
    ],
    detail: 'vehicle',
    dated: [
      {
        label: `
          (?:registration|regn|regd|reg) (?:date|dt)|date of (?:registration|regn|reg)|
          registered on`,
      },
      'issue',
      'start',
      { label: '^\\W?[ib]\\W?$|registration|immatriculation' },
    ],
    expiry: {
      labels: '(?:registration|reg[nd]?|fitness|rc) (?:up to|till)',
      not: 'insurance|ins|policy|puc|pucc|tax|permit',
    },
  },
  {
    id: 'emission_certificate',
    label: 'PUC Certificate',
    aliases: ['puc', 'pucc', 'pollution', 'emission', 'emission certificate', 'smog'],
    numberLabel: 'Certificate number',
    vehicleSlot: 'emission',
    renewable: true,
    evidence: {
      titles: `
        pollution under control|
        (?:p u c|pucc|pollution)(?: check| test| control)? (?:certificate|report)|
        emissions? (?:test|testing|inspection|certificate|check|compliance)|smog check|form 59|
        mot test certificate`,
      proofs: [
        'carbon monoxide|hydro carbons?|smoke density|ppm|opacity',
        'pucc? (?:code|centre|center|operator)|idling|idle',
      ],
      topic: 'pollution|emissions?|p u c',
      signs: `
        emission, pollution, measured, lambda, rpm, fuel, petrol, diesel, test, tested, hc, co2,
        smoke, exhaust, norms, bharat stage, odometer, obd, inspection, vehicle, analy[sz]er,
        pass, ppm`,
    },
    issuer: [...GOVERNMENT, LETTERHEAD],
    holder: nameOf('(?:vehicle )?owner|customer'),
    detail: 'vehicle',
    dated: [
      {
        label:
          '(?:test|testing|inspection) date|date of (?:test|testing|inspection|check)|tested on',
      },
      'issue',
      'start',
    ],
    expiry: {
      dueLabels: 'next (?:test|check)',
      not: 'insurance|licence|license|(?:registration|regn) valid[a-z]*|calibration|calibrated|authori[sz]ation',
    },
    numberLabels: [CERTIFICATE_NUMBER, 'pucc? #'],
  },
  {
    id: 'sale_deed',
    label: 'Sale Deed',
    aliases: ['sale deed', 'deed', 'conveyance', 'property papers', 'registry'],
    numberLabel: 'Document number',
    evidence: {
      titles: `
        (?:sale|conveyance|warranty|grant|transfer|quit claim|gift) deed|
        deed of (?:absolute )?(?:sale|conveyance|transfer)|agreement (?:for|of|to) (?:sale|sell)`,
      proofs: [
        'vendee|grantee|sale consideration',
        'this (?:sale deed|deed of (?:absolute )?(?:sale|conveyance)|indenture)',
      ],
      topic: 'deed|conveyance',
      signs: `
        vendor, seller, grantor, purchaser, buyer, sub registrar, encumbrance, hereinafter,
        possession, absolute, convey, conveyance, deed, consideration, witnesseth, heirs,
        survey #, bounded, boundaries, schedule property, stamp duty, non judicial, title, parcel`,
      isProse: true,
    },
    issuer: [{ printed: 'sub registrar', means: 'Sub-Registrar' }],
    holder: [
      ...party('purchaser|vendee|buyer|grantee|transferee|allottee|claimant'),
      { after: '(?:convey|quit claim|grant|warrant|release)(?:s|\\(s\\))? (?:to|unto)' },
      { after: 'in favou?r of|^and$' },
    ],
    dated: [EXECUTED, 'issue', 'latest'],
    numberLabels: ['(?:document|doc|deed|registration) #'],
  },
  {
    id: 'rent_agreement',
    label: 'Rent Agreement',
    aliases: ['rent agreement', 'rental agreement', 'lease', 'tenancy', 'leave and licence'],
    renewable: true,
    evidence: {
      titles: `
        (?:rent|rental|lease|sub lease|tenancy) (?:agreement|deed|contract)|
        leave (?:and|&) (?:licence|license)|(?:agreement|deed) of (?:lease|tenancy|rent)|
        residential lease`,
      proofs: ['landlord|lessor|licensor'],
      topic: 'rent|rental|lease|tenancy',
      signs: `
        tenant, tenancy, lessee, licensee, lease, rent, rental, security deposit, premises,
        hereinafter, sub let, vacate, vacant, per month, notice, maintenance, lock in,
        wear and tear, 11 months, eleven months, agreement, non judicial`,
      isProse: true,
      against: ['rent receipt'],
    },
    issuer: [],
    holder: [
      ...party('tenant|lessee|licensee|second party'),
      ...party('resident|renter'),
      { after: '^and$|between' },
    ],
    dated: [EXECUTED, 'start', 'issue'],
    expiry: { subjects: 'tenancy|lease|occupancy|letting', not: 'lock in|notice' },
  },
  {
    id: 'property_tax_receipt',
    label: 'Property Tax',
    aliases: ['property tax', 'house tax', 'council tax', 'municipal tax'],
    numberLabel: 'Receipt number',
    evidence: {
      titles: `
        (?:property|house|council|municipal|holding|building|
        real estate|secured|ad valorem) tax(?: payment)?(?: receipt| bill| statement)?`,
      proofs: ['(?:property|house|council|general|holding) tax'],
      topic: 'property',
      signs: `
        municipal, corporation, nagar, palike, panchayat, county, treasurer, ward, zone,
        (?:property|assessment|parcel|holding) (?:#|id|code), pid, upic, ptin, khata, cess,
        receipt, (?:rateable|annual|assessed) value, property, tax, arrears, rebate, half year,
        levy, band`,
      against: ['hereinafter'],
    },
    issuer: [COUNCIL, LETTERHEAD],
    holder: [
      ...nameOf('(?:property )?owner|assessee|tax payer|occupier|paid by'),
      NAME,
      RECEIVED_FROM,
      ...ADDRESSED,
    ],
    dated: [PAID_ON, 'issue'],
    numberLabels: [RECEIPT_NUMBER],
  },
  {
    id: 'utility_bill',
    label: 'Utility Bill',
    aliases: [
      'utility bill',
      'electricity bill',
      'light bill',
      'water bill',
      'gas bill',
      'phone bill',
      'bill',
    ],
    numberLabel: 'Consumer number',
    evidence: {
      titles: `
        (?:electricity|electric|energy|power|water|gas|png|utility|telephone|phone|mobile|
        broadband|postpaid|internet|sewerage)(?: [a-z&]+){0,2}? (?:bill|statement|invoice)`,
      proofs: [
        `
          meter (?:#|reading|read)|
          (?:previous|current|present|prev|initial|final|opening|closing) (?:reading|read|rdg)|
          (?:consumer|service connection) #`,
        `
          kwh|units consumed|therms|scm|energy charges?|(?:monthly|plan) rentals?|data usage|
          ^(?:internet|broadband)|about your bill|service (?:address|at|from)|ccf|gallons`,
        'current charges|(?:usage|delivery|supply) charges',
      ],
      topic: 'electricity|electric|power|energy|water|gas|lpg|broadband|telecom',
      signs: `
        consumer, service (?:address|connection), (?:bill|billing) (?:date|period|month|cycle),
        due date, pay by, tariff, (?:sanctioned|connected) load, electricity, electric, energy,
        water, sewer, gas, broadband, wi fi, postpaid, landline, (?:fixed|standing) charge,
        consumption, usage, meter, reading, unit, rental, arrears, disconnection, supply, bill,
        cylinder, refill, internet, services? from, data, calls, wireless, auto pay,
        (?:current|new|monthly|delivery) charges, your bill, previous balance`,
    },
    issuer: [
      { listed: 'utilities' },
      {
        named: `
          electricity|electric|power|energy|gas|water|jal|vidyut|vitran|telecom|broadband|
          utilities|fibre|fiber|city of`,
      },
      SMALL_PRINT,
      LETTERHEAD,
      COMPANY,
    ],
    holder: [
      ...nameOf('consumer|customer|account holder|subscriber'),
      NAME,
      { label: '(?:bill|billed) to|account name|service for' },
      ...ADDRESSED,
      OWN_LINE,
    ],
    detail: 'month',
    dated: [
      'end',
      { label: '(?:bill|billing) month|month of|(?:bill|supply) for' },
      { label: '(?:bill|billing|statement|invoice) date' },
      'issue',
      'latest',
    ],
    numberLabels: [
      '(?:consumer|ca|k|service|connection) (?:#|id)',
      ACCOUNT_NUMBER,
      'customer (?:#|id)',
    ],
  },
]);
