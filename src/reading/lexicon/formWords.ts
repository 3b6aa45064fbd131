export const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

/** Words that join other words, and the verbs and pronouns that only sentences have. */
export const JOINING_WORDS = wordSet(`
  about above after against all also an and any are as at be been before being below between but by
  can cum did do does during each for from has have having he her here hereby hereinafter him his
  how if in into is it its me must my no nor not of off on only or other our out over per please
  shall she should since than thank that the their them there these they this through till to under
  until up upon upto us via vide was we were what when where whereas which who whom whose with within
  without you your
`);

/** What forms are made of. None of these is a person's name, or sets one business or plan apart. */
export const FORM_WORDS = wordSet(`
  aadhaar academic accident account acknowledgement act active add additional address admission adult
  advice adviser advisor age aged agency agent agreement amount analyst annexure annual applicable
  applicant application appointee appointment approved area assessment assistant associate assurance
  assured attendant authorised authority authorized auto automobile available award awarded balance
  bank base basic batch bearer beneficiary benefit bike bill billed billing birth blood board body bond
  bonus book born borrower branch bride broker brother building bundled business buyer candidate car
  card care cash cashier category centre center certificate certification certified chairman
  chancellor charge chassis cheque chief child citizenship city claim class client closing
  code collected collection colour color commencement commercial commission communication company
  completion comprehensive condition confidential confirmation consultant consumer contact content
  contract controller copy correspondence cost country course cover coverage covered credit currency
  current customer cycle damage date dated daughter dealer dear death debit declaration deductible
  deduction deed degree delivery department deposit dept description designation designer detail
  developer diagnosis digitally director discharge discount district division dob doctor document doi
  doj domestic donor download driver driving due duplicate duration earning education effective
  election elector electricity email emergency emp employee employer employment end endorsement
  engine engineer enrolment enrollment entry examination excess executive exp expiration expires
  expiry eyes family father fax fee female file final finance financial financier first fixed flat
  floater floor form frequency fuel full gas gender general given government govt grade gross group
  gst gstin guarantee guardian head health height helpline history holder home homeowner hospital
  house household husband id identification identity ifsc important inception income india indian
  individual information instalment installment instructor insurance insured insurer interest
  intermediary international invoice issuance issue issued issuing item job joining joint keeper kit
  lab laboratory landlord last lead legal letter liability licence license licensee life limit
  limited linked loan location long ltd madam mail mailing main make male manager marital mark
  marriage married maturity medical member membership meter method middle minor mob mobile mode
  model month monthly mother motor motorcycle name named national nationality nature net new nil
  nomination nominee non none note notice number occupation offer office officer official online
  opening operations operator opted option order original overseas own owner package page paid pan
  parent part participating particular partner party passport patient pay payable payer payment
  payslip pension period permanent permit person personal phone photo photograph pin pincode place
  plan policy policyholder position post premises premium prescription present president previous
  price primary principal print printed private product professor profile programme program property
  proposal proposer proprietor provider purchase purchaser purpose pvt qty qualification quantity
  rate receipt received recipient record ref reference referred reg regd region register registered
  registrar registration regn regular relation relationship remark renewal renewed report republic
  residence resident residential restriction result retail rider risk road roll rs rule rupees salary
  sale saving schedule scheme scooter secretary section sector self seller senior serial service sex
  sheet ship shipping sign signatory signature signed single sir site slip software sole son source
  specification spouse staff standalone standard start state statement status street student sub
  subject subscriber sum summary supervisor supplier supply support surname system table tax teacher
  team tel telephone tenant tenure term test third time title total trade transaction transfer
  transport travel traveller trip two type uhid uin union unique unit unknown vaccination valid
  validity value valued variant vehicle vendor verified vid village visa visit visitor ward warranty
  water website weight welcome wheeler wife witness work year yearly yes yrs zone
  acceptance accountant allowance amt arrears assessee attention attn basis caste cell circle
  compulsory confirmed conduct congratulations consignee contribution counter data deductor dependant
  dependent depositor destination digital discharged electronic enclosed faculty foreign fund
  further geographical health identifier included initial inspector interim introduction key
  lessee lessor licensor list local mortgagee next northern occupant overview paying physician plate
  preamble proof proposed quarter reading reason religion representative request required respect
  escrow revenue second secondary security southern specialist statutory stamp technician territory thanks toll town
  underwriter validation verification version voluntary
  apellido nombre nom prenom vorname cognome nome naam voornamen nationalite sexe sexo fecha datum
`);

/** Words that end or mark the name of an organisation. */
export const ORGANISATION_WORDS = wordSet(`
  academy agencies appliances associates association assurance authority bank board centre center
  clinic co college company consultancy consulting corp corporation council department diagnostics
  distribution electronics enterprises finance financial foods foundation gmbh group hospital
  hospitals hotel inc industries institute insurance laboratories laboratory labs limited llc llp
  ltd ministry motors nigam plc private pvt restaurant school services society solutions stores
  systems technologies traders trust university vidyalaya works
`);

export function isFormWord(word: string): boolean {
  return JOINING_WORDS.has(word) || FORM_WORDS.has(word) || FORM_WORDS.has(word.replace(/s$/, ''));
}

export const wordsIn = (plain: string): string[] => plain.match(/[a-z]{2,}/g) ?? [];

/** "Private Car Package Policy" is, and "Optima Secure" is not. */
export const isGeneric = (plain: string) =>
  wordsIn(plain).every((word) => isFormWord(word) || ORGANISATION_WORDS.has(word));
