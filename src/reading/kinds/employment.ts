import { ADDRESSED, CERTIFIED, COMPANY, LETTERHEAD, NAME, nameOf, OWN_LINE } from './common';
import { family } from './kind';

const EMPLOYER = [{ label: '(?:employer|company|organi[sz]ation)(?: name)?' }, LETTERHEAD, COMPANY];
const EMPLOYEE = [...nameOf('employee|emp|staff|candidate|associate'), NAME];
const EMPLOYEE_NUMBER =
  '(?:employee|emp|staff|badge|personnel|pers|token|buckle|belt|force|p f) (?:#|id|code)';

export const EMPLOYMENT_KINDS = family('employment', [
  {
    id: 'payslip',
    label: 'Payslip',
    aliases: ['payslip', 'pay slip', 'salary slip', 'salary', 'pay stub'],
    evidence: {
      titles: `
        (?:pay|payroll|salary|wages?) (?:slip|advice|stub|statement)|earnings statement|
        statement of earnings|(?:check|cheque) stub|direct deposit (?:advice|voucher)|
        advice of deposit|bulletin de (?:paie|salaire)|(?:gehalts|lohn|entgelt)abrechnung`,
      proofs: [
        'net (?:pay|payable|salary|wages|check|earnings)|take home',
        'fica|fitw?|oasdi|fed(?:eral)? withholding|ytd (?:gross|earnings)',
      ],
      topic: 'salary|payroll|wages?',
      signs: `
        earnings, gross, deduction, basic, hra, allowance, overtime, provident fund, pf, esi, uan,
        national insurance, medicare, pay (?:period|date), (?:paid|working) days,
        days (?:paid|worked), lop, professional tax, paye, tax code, ytd, year to date, salary,
        employee, designation, payroll, federal, hours`,
      against: ['pleased to|probation', 'wages, tips, other'],
    },
    issuer: EMPLOYER,
    holder: [...EMPLOYEE, ...ADDRESSED, OWN_LINE],
    detail: 'month',
    dated: [
      { label: 'month|(?:slip|payslip|statement|advice|salary)(?: for)?$|period (?:end|ending)' },
      'end',
      { label: 'period' },
      { label: '(?:pay|payment|process|check) (?:date|day)|paid on' },
      'issue',
      'latest',
    ],
  },
  {
    id: 'offer_letter',
    label: 'Offer Letter',
    aliases: ['offer letter', 'appointment letter', 'job offer', 'employment contract'],
    evidence: {
      titles: `
        (?:offer|appointment) (?:letter|order)|letter of (?:offer|appointment|intent)|
        (?:offer|contract) of (?:employment|appointment)|
        (?:employment|job|internship) (?:offer|contract|agreement)`,
      proofs: [
        `
          (?:pleased|delighted|happy|pleasure|excited|glad|thrilled) (?:to|in) (?:offer|offering|
          appoint|appointing|extend|confirm)|offer you`,
        'probation|probationary|(?:accept|acceptance of) (?:this|the|our) offer',
      ],
      topic: 'offer|appointment',
      signs: `
        joining, join, start date, cost to company, ctc, salary, compensation, remuneration,
        position, role, notice, interview, reporting, report to, employment, offer, appointment,
        appointed, accept, acceptance, congratulations, per annum, at will, benefits, sincerely,
        stipend`,
      isProse: true,
    },
    issuer: EMPLOYER,
    holder: [...ADDRESSED.slice(0, 1), ...EMPLOYEE, ...ADDRESSED.slice(1)],
    detail: [{ after: '(?:position|post|role) of' }, { label: 'designation|position|job title' }],
  },
  {
    id: 'experience_letter',
    label: 'Experience Letter',
    aliases: ['experience letter', 'relieving letter', 'service certificate', 'experience'],
    evidence: {
      titles: `
        (?:experience|relieving|service|employment|internship) (?:letter|certificate)|
        certificate of (?:service|employment|experience)`,
      proofs: [
        `
          (?:was|been) (?:employed|working|associated)|
          (?:worked|served) (?:with|in|at|as|for|this|our|us|here)|
          (?:was|been) on (?:the|our) (?:rolls|payroll)|was an employee`,
        'relieved|resignation|last working day',
      ],
      topic: 'experience|relieving',
      signs: `
        it may concern, wish (?:him|her|you|them), conduct, character, sincere, hard working,
        diligent, tenure, during (?:his|her|your), future, endeavou?r, employed, employment,
        served, working, service, worked, duties, performance, designation, organi[sz]ation,
        full and final, human resources, hr`,
      isProse: true,
    },
    issuer: EMPLOYER,
    holder: [
      CERTIFIED,
      ...EMPLOYEE,
      { before: '(?:was|has been) (?:employed|working)|worked|served|interned' },
      ...ADDRESSED,
    ],
    dated: ['issue', 'end', 'latest'],
  },
  {
    id: 'employee_id',
    label: 'Employee ID',
    aliases: ['employee id', 'office id', 'staff card', 'work id', 'badge'],
    numberLabel: 'Employee number',
    shortestNumber: 3,
    paperSize: 'card',
    renewable: true,
    evidence: {
      titles: `
        (?:employee|staff|faculty|corporate|contractor|workman) (?:(?:id|identity|identification|
        gate|entry|access) )?(?:card|badge|pass)|^(?:identity|id) card$|^(?:staff|employee)$`,
      proofs: [EMPLOYEE_NUMBER, 'if found|card is (?:the )?property of'],
      needs: [
        `
          employee|emp|staff|faculty|rank|e #|designation|desig|dept|ltd|limited|llp|inc|
          contractor|blood`,
      ],
      topic: 'staff',
      signs: `
        blood, designation, department, dept, emergency, ltd, limited, pvt, employee, staff,
        valid, expires, joining, doj, issuing authority, engineer, manager, executive, officer,
        e #, doi, doe, holder, assistant, technician, supervisor`,
      against: [
        'net pay|deductions|salary|\\d,\\d{3}\\.\\d\\d',
        'dear|certify',
        'student|nationality|driving|membership',
      ],
    },
    issuer: EMPLOYER,
    holder: [...EMPLOYEE, OWN_LINE],
    dated: ['issue', 'start'],
    expiry: { subjects: 'access', not: 'licence|license' },
    numberLabels: [EMPLOYEE_NUMBER, '(?:id|card) #|id|e (?:code|id)|code #'],
  },
]);
