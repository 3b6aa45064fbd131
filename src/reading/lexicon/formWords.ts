import { wordSet } from '../letters';

/** Words that join other words, and the verbs and pronouns that only sentences have. */
export const JOINING_WORDS = wordSet(`
  about above after against all also an and any are as at be been before being below between but
  by can cum did do does during each for from has have having he her here hereby hereinafter him
  his how if in into is it its me must my no nor not of off on only or other our out over per
  please shall she should since than thank that the their them there these they this through till
  to under until up upon upto us via vide was we were what when where whereas which who whom whose
  with within without you your
`);

/** What forms are made of. None of these is a person's name, or sets one business or plan apart. */
export const FORM_WORDS = wordSet(`
  aadhaar academic acceptance accident account accountant acknowledgement act active add
  additional address admission adult advice adviser advisor age aged agency agent agreement
  allowance amount amt analyst annexure annual apellido applicable applicant application appointee
  appointment approved area arrears assessee assessment assistant associate assurance assured
  attendant attention attn authorised authority authorized auto automobile available award awarded
  balance bank base basic basis batch bearer beneficiary benefit bike bill billed billing birth
  blood board body bond bonus book born borrower branch bride broker brother building bundled
  business buyer candidate car card care cash cashier caste category cell center centre
  certificate certification certified chairman chancellor charge chassis cheque chief child circle
  citizenship city claim class client closing code cognome collected collection color colour
  commencement commercial commission communication company completion comprehensive compulsory
  condition conduct confidential confirmation confirmed congratulations consignee consultant
  consumer contact content contract contribution controller copy correspondence cost counter
  country course cover coverage covered credit currency current customer cycle damage data date
  dated datum daughter dealer dear death debit declaration deductible deduction deductor deed
  degree delivery department dependant dependent deposit depositor dept description designation
  designer destination detail developer diagnosis digital digitally director discharge discharged
  discount district division dob doctor document doi doj domestic donor download driver driving
  due duplicate duration earning education effective election elector electricity electronic email
  emergency emp employee employer employment enclosed end endorsement engine engineer enrollment
  enrolment entry escrow examination excess executive exp expiration expires expiry eyes faculty
  family father fax fecha fee female file final finance financial financier first fixed flat
  floater floor fn foreign form frequency fuel full fund further gas geb gender general
  geographical given government govt grade gross group gst gstin guarantee guardian hair head
  health height helpline history holder home homeowner hospital house household husband id
  identification identifier identity ifsc important inception included income india indian
  individual information initial inspector installment instalment instructor insurance insured
  insurer interest interim intermediary international introduction invoice issuance issue issued
  issuing item job joining joint keeper key kit lab laboratory landlord last lead legal lessee
  lessor letter liability licence license licensee licensor life limit limited linked list loan
  local location long ltd madam mail mailing main make male manager marital mark marriage married
  maturity medical member membership meter method middle minor mob mobile mode model month monthly
  mortgagee mother motor motorcycle naam name named national nationalite nationality nature nee
  net new next nil nom nombre nome nomination nominee non none northern note notice number
  occupant occupation offer office officer official online opening operations operator opted
  option order original overseas overview own owner package page paid pan parent part
  participating particular partner party passport patient pay payable payer paying payment payslip
  pension period permanent permit person personal phone photo photograph physician pin pincode
  place plan plate policy policyholder position post preamble premises premium prenom prescription
  present president previous price primary principal print printed private product professor
  profile program programme proof property proposal proposed proposer proprietor provider purchase
  purchaser purpose pvt qty qualification quantity quarter rate reading reason receipt received
  recipient record ref reference referred reg regd region register registered registrar
  registration regn regular relation relationship religion remark renewal renewed report
  representative republic request required residence resident residential respect restriction
  result retail revenue rider risk road roll rs rule rupees salary sale saving schedule scheme
  scooter second secondary secretary section sector security self seller senior serial service sex
  sexe sexo sheet ship shipping sign signatory signature signed single sir site slip software sole
  son source southern specialist specification spouse staff stamp standalone standard start state
  statement status statutory street student sub subject subscriber sum summary supervisor supplier
  supply support surname system table tax teacher team technician tel telephone tenant tenure term
  territory test thanks third time title toll total town trade transaction transfer transport
  travel traveller trip two type uhid uin underwriter union unique unit unknown vaccination valid
  validation validity value valued variant vehicle vendor verification verified version vid
  village visa visit visitor voluntary voornamen vorname ward warranty water website weight
  welcome wheeler wife witness work year yearly yes yrs zone
`);

/** Words that end or mark the name of an organisation. */
export const ORGANISATION_WORDS = wordSet(`
  academy agencies appliances associates association assurance authority bank board center centre
  clinic co college company consultancy consulting cooperative corp corporation council department
  designs diagnostics distribution electronics enterprises finance financial foods foundation gmbh
  group holdings hospital hospitals hotel inc industries institute insurance laboratories
  laboratory labs limited llc llp logistics ltd ministry motors nigam plc private pvt restaurant
  school services society solutions stores studio supplies systems technologies traders trust
  university utilities vidyalaya works
`);

export function isFormWord(word: string): boolean {
  return JOINING_WORDS.has(word) || FORM_WORDS.has(word) || FORM_WORDS.has(word.replace(/s$/, ''));
}

export const wordsIn = (plain: string): string[] => plain.match(/[a-z]{2,}/g) ?? [];

/** "Private Car Package Policy" is, and "Optima Secure" is not. */
export const isGeneric = (plain: string) =>
  wordsIn(plain).every((word) => isFormWord(word) || ORGANISATION_WORDS.has(word));
