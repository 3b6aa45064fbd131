import {
  ACCOUNT_NUMBER,
  ADDRESSED,
  BANK,
  CERTIFICATE_NUMBER,
  CERTIFIED,
  COMPANY,
  LETTERHEAD,
  NAME,
  nameOf,
  OWN_LINE,
  RECEIVED_FROM,
  SMALL_PRINT,
  STATEMENT_DATE,
} from './common';
import { family } from './kind';

const CUSTOMER = [
  ...nameOf('(?:primary |first )?(?:account|a/c) holder|customer|client'),
  { label: '(?:account|a/c) (?:name|title)|prepared for' },
  NAME,
  ...ADDRESSED,
  OWN_LINE,
];
const STATEMENT =
  '(?:account|monthly|annual) statement|statement of accounts?|^(?:your )?statement$';
const ASSESSMENT_YEAR = { label: '(?:assessment|tax|calendar) year' };
const FORM_1099 = 'form (?:ssa )?1099|1099-(?:int|div|misc|nec|[bgkr])';

export const FINANCE_KINDS = family('finance', [
  {
    id: 'bank_statement',
    label: 'Bank Statement',
    aliases: ['bank statement', 'statement', 'passbook', 'bank account'],
    numberLabel: 'Account number',
    evidence: {
      titles: `
        (?:bank|checking|savings|transaction) statement|statement of transactions|pass book|
        (?:checking|chequing|savings) (?:account )?summary|(?:checking|chequing)$|
        ${STATEMENT}`,
      proofs: [
        'withdrawals?|(?:paid|money) out|deposits (?:and|&) (?:other )?(?:additions|credits)',
      ],
      topic: 'statement',
      signs: `
        (?:opening|closing|beginning|ending|available) balance, (?:brought|carried) forward,
        ifsc?, sort code, iban, micr, bsb, savings, current account, checking, chequing,
        narration, particulars, deposit, (?:paid|money) in, balance, atm, neft, imps, upi, debit,
        credit, bank, branch, transaction, txn, value date, chq, (?:account|a/c) #, overdraft,
        statement, cif`,
      against: [
        'minimum (?:amount|payment)|credit limit',
        '(?:basic|net) pay',
        'loan (?:account|a/c|amount|#)|amount financed|principal balance',
        '(?:amount|balance|total) due|please pay',
      ],
    },
    issuer: BANK,
    holder: CUSTOMER,
    detail: 'month',
    dated: ['end', STATEMENT_DATE, 'issue', 'latest'],
    numberLabels: [ACCOUNT_NUMBER],
  },
  {
    id: 'credit_card_statement',
    label: 'Credit Card Statement',
    aliases: ['credit card statement', 'credit card', 'card statement', 'card bill'],
    evidence: {
      titles: `
        card (?:account |monthly )?statement|${STATEMENT}`,
      needs: ['card|credit (?:limit|line)|minimum (?:amount|payment) due'],
      proofs: ['min(?:imum)? (?:amount|payment|amt|due)', 'credit (?:limit|line)'],
      topic: 'credit card',
      signs: `
        payment due, credit card, card #, card member, card holder, reward, cashback,
        cash (?:limit|advance), purchase, new balance, previous balance, total (?:amount )?due,
        apr, finance charge, late payment, statement, transaction, available credit,
        billing cycle, merchant, platinum, master card, visa`,
    },
    issuer: BANK,
    holder: [...nameOf('card holder|card member'), ...CUSTOMER],
    detail: 'month',
    dated: ['end', STATEMENT_DATE, 'issue', 'latest'],
  },
  {
    id: 'fixed_deposit',
    label: 'Fixed Deposit',
    aliases: ['fixed deposit', 'fd', 'fdr', 'term deposit', 'deposit'],
    numberLabel: 'Deposit number',
    evidence: {
      titles: `
        (?:fixed|term|time|recurring) deposit(?: receipt| advice| certificate)?|
        (?:deposit|fd) (?:receipt|advice|confirmation)|(?:certificate|confirmation) of deposit|
        national savings certificate|kisan vikas patra|fixed (?:rate|term) (?:bond|saver)`,
      proofs: ['maturity (?:value|amount|instructions?|proceeds)|amount (?:on|at) maturity'],
      topic: '(?<!security )deposit|fd',
      signs: `
        rate of interest, interest rate, interest pay[a-z]+, principal, deposit amount, maturity,
        matures, tenure, tenor, depositor, auto renewal, cumulative, deposit, fd, fdr,
        reinvestment, premature, senior citizen, not transferable, 15 [gh], compounded, apy,
        nominee, bank, mature, booked, interest`,
      against: ['sum assured'],
    },
    issuer: BANK,
    holder: [
      ...nameOf('depositor|(?:first |primary |sole )?(?:holder|applicant)'),
      RECEIVED_FROM,
      ...CUSTOMER,
    ],
    dated: [
      {
        label: `
          (?:deposit|value|opening|booking) date|date of (?:deposit|opening)|
          (?:opened|booked|placed) on`,
      },
      'issue',
      'start',
    ],
    numberLabels: [
      '(?:deposit|fdr?|tdr) (?:account |a/c |receipt )?#',
      ACCOUNT_NUMBER,
      'receipt #',
    ],
  },
  {
    id: 'loan_statement',
    label: 'Loan Statement',
    aliases: ['loan statement', 'loan', 'emi', 'mortgage', 'interest certificate'],
    numberLabel: 'Loan account number',
    evidence: {
      titles: `
        (?:loan|mortgage) (?:account |billing |interest )?(?:statement|summary)|statement of loan|
        (?:payoff|escrow(?: account| analysis)?) statement|loan (?:payment )?history|
        (?:repayment|amorti[sz]ation) schedule|interest certificate|
        statement for claiming deductions?|${STATEMENT}`,
      needs: ['loan|mortgage|principal balance|borrower|amount financed'],
      proofs: [
        'loan (?:account|a/c|amount|#)',
        'borrowers?',
        'principal outstanding|outstanding principal|principal balance',
      ],
      topic: 'loan|mortgage',
      signs: `
        loan, mortgage, emi, instalment, installment, principal, interest, sanctioned,
        disburs[a-z]+, floating, tenure, escrow, outstanding, overdue, repayment, repayable,
        prepayment, foreclosure, lender, co applicant, housing, statement`,
    },
    issuer: BANK,
    holder: [
      ...nameOf('(?:primary |main )?(?:borrower|applicant)'),
      CERTIFIED,
      { after: '(?:granted|sanctioned) to' },
      ...CUSTOMER,
    ],
    detail: [{ phrase: '(?:home|housing|car|auto|vehicle|personal|education|gold|student) loan' }],
    dated: ['end', STATEMENT_DATE, { label: 'calendar year' }, 'issue'],
    numberLabels: ['(?:loan|agreement|mortgage) (?:account |a/c )?#|lan', ACCOUNT_NUMBER],
  },
  {
    id: 'tax_return',
    label: 'Tax Return',
    aliases: ['tax return', 'itr', 'income tax return', 'itr-v'],
    numberLabel: 'Acknowledgement number',
    evidence: {
      titles: `
        (?:income )?tax return(?: acknowledgement| verification form)?|itr (?:v|\\d)|
        return of income|form 1040|notice of assessment`,
      proofs: [
        '(?:e filing )?acknowledgement #|date of (?:e )?filing|filing status',
        'filed u/s|adjusted gross income',
      ],
      topic: 'income tax',
      signs: `
        assessment year, tax year, (?:total|taxable) income, tax payable, refund, refundable,
        taxes paid, income tax, assessee, taxpayer, filing, filed, self assessment, advance tax,
        verification, cpc, dependents, irs, hmrc, pan`,
    },
    issuer: [
      { listed: 'agencies' },
      {
        printed: 'income tax department|indian income tax|itr|assessment year',
        means: 'Income Tax Department',
      },
      LETTERHEAD,
    ],
    holder: [...nameOf('assessee|tax payer'), NAME, { after: 'verified by' }, ...ADDRESSED],
    detail: [{ phrase: 'itr \\d' }],
    dated: [{ label: 'filing|filed|submitted|submission' }, 'issue', ASSESSMENT_YEAR, 'latest'],
    numberLabels: ['(?:acknowledgement|acknowledgment|ack) #'],
  },
  {
    id: 'form16',
    label: 'Form 16',
    aliases: ['form 16', 'form16', 'tds certificate', 'tds', 'w-2', 'p60'],
    localNames: [
      { printed: 'w-2|wage and tax', means: 'W-2' },
      { printed: 'p60', means: 'P60' },
      { printed: 'statement of remuneration', means: 'T4' },
      { printed: FORM_1099, means: 'Form 1099' },
    ],
    numberLabel: 'Certificate number',
    evidence: {
      titles: `
        form (?:# )?16 ?a?(?!\\d)|tds certificate|^(?:form |\\d{4} )?w-2|wage and tax|p60|
        end of year certificate|statement of remuneration paid|^(?:${FORM_1099})`,
      proofs: [
        'under section 203',
        'deductor',
        'wages, tips, other|social security wages',
        '(?:payer|recipient) tin|in this employment',
      ],
      signs: `
        tax deducted, tds, assessment year, tan, employer, employee, traces, chapter vi a,
        standard deduction, gross salary, perquisite, quarter, challan, deposited, income tax,
        tax withheld, medicare wages, allocated tips, control #, paye reference`,
    },
    issuer: [...nameOf('employer|deductor|payer'), COMPANY],
    holder: [...nameOf('employee|deductee|recipient'), NAME],
    dated: [ASSESSMENT_YEAR, 'end', 'issue'],
    numberLabels: [CERTIFICATE_NUMBER],
  },
  {
    id: 'invoice',
    label: 'Invoice',
    aliases: ['invoice', 'bill', 'purchase', 'cash memo'],
    numberLabel: 'Invoice number',
    evidence: {
      titles: `
        (?:tax |retail |sales |commercial |gst )?invoice|cash (?:memo|bill)|
        bill of (?:supply|sale)|sales receipt|guest folio|rechnung|facture|factura|factuur|fattura`,
      proofs: [
        `
          ^sub total|change due|(?:cash|visa|debit|amount) tend(?:ered)?|items sold|^server|
          for (?:shopping|dining|your business)`,
      ],
      topic: 'invoice|bill|receipt',
      signs: `
        invoice, (?:inv|bill) (?:#|date), (?:bill|billed|ship|sold) to,
        (?:billing|shipping|delivery) address, buyer, seller, sold by, qty, quantity, hsn, sac,
        sku, unit price, price, rate, mrp, sub total, grand total, order, item, description,
        discount, vat, sales tax, cgst, gstin, amount due, balance due, payment terms, goods,
        shipping, purchase order, total, cashier, thank you, please pay, customer, labou?r,
        folio, guest, room (?:charge|rate), (?:occupancy|city) tax, tip, gratuity, remit to, net 30,
        btw, tva, mwst, iva, ttc, totaal, gesamtbetrag, (?:rechnungs|kunden|factuur) #, ust, menge,
        quantite, montant, cantidad, importe`,
      against: [
        'premium(?= (?:receipt|paid|amount))|policy #',
        'meter|consumption|units consumed|(?:bill|billing) period',
      ],
    },
    issuer: [
      { label: 'sold by|seller|supplier|vendor|(?:bill|billed) (?:from|by)|from' },
      LETTERHEAD,
      COMPANY,
      SMALL_PRINT,
    ],
    holder: [
      { label: '(?:bill|billed|sold|invoice|invoiced|issued) to|billing (?:address|details)' },
      ...nameOf('buyer|customer|cust|client|purchaser|recipient|party|consignee|patient|guest'),
      NAME,
      ...ADDRESSED,
    ],
    dated: [
      { label: '(?:invoice|bill) date|date of invoice|(?:rechnungs|factuur) datum' },
      'issue',
    ],
    numberLabels: ['(?:invoice|inv|bill|memo) #'],
  },
]);
