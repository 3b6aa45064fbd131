import type { NameList, Wording } from '../kinds/kind';
import { foldAccents } from '../letters';
import { COUNTRIES } from './countries';

export interface ListedName {
  name: string;
  wording: Wording;
}

/** Entries end with `;`. Each is a short name, then after `=` the ways it is printed, if others. */
function list(entries: string): ListedName[] {
  return entries.split(';').map((entry) => {
    const [name = '', printed] = entry.split('=').map((part) => part.trim());
    return { name, wording: printed ?? foldAccents(name).toLowerCase() };
  });
}

/** An everyday word is a brand only as a logo or a web address. */
const asBrand = (word: string) => `^${word}$|${word}\\.(?:com|net)`;

const INSURERS = list(`
  HDFC ERGO; ICICI Lombard; Bajaj Allianz Life; Bajaj Allianz; Tata AIG; Tata AIA;
  New India Assurance; Oriental Insurance; United India Insurance;
  National Insurance = national insurance (?:company|co); Reliance General; SBI General;
  IFFCO Tokio; Royal Sundaram; Cholamandalam MS; Chola MS; Future Generali;
  Go Digit = go digit|digit insurance; Acko; Zuno; Universal Sompo; Shriram General;
  Liberty General; Magma HDI; Zurich Kotak; Raheja QBE; Navi General; Bharti AXA; Star Health;
  Niva Bupa; Max Bupa; Care Health; Religare Health; ManipalCigna = manipal cigna; Apollo Munich;
  Aditya Birla Health; Aditya Birla Sun Life;
  LIC = life insurance corporation(?: of india)?|lic of india|^lic(?! #);
  HDFC Life = hdfc (?:standard )?life; ICICI Prudential = icici pru(?:dential)?; SBI Life;
  Axis Max Life; Max Life; Kotak Life = kotak (?:mahindra )?life; PNB MetLife; Canara HSBC Life;
  Reliance Nippon Life; IndiaFirst Life = india first life; Postal Life Insurance; GEICO;
  State Farm; Allstate; USAA; Aviva; Admiral; Direct Line; Legal & General; Allianz; AXA; Bupa;
  Cigna; Aetna; United Healthcare; Blue Cross Blue Shield; Liberty Mutual; Safeco; Amica; Esurance;
  Progressive = ${asBrand('progressive')}; Travelers = ${asBrand('travelers')};
  Nationwide = ${asBrand('nationwide')}; Farmers = ${asBrand('farmers')}; Lemonade; Chubb; MetLife;
  The Hartford; American Family; Kaiser Permanente; Humana; Anthem; Molina Healthcare; Ambetter;
  Highmark; CareFirst; Delta Dental; Tricare; Medicare = ^medicare(?: health insurance)?$; Manulife;
  Northwestern Mutual; MassMutual; John Hancock; Hastings Direct; NRMA; AAMI; Medibank
`);

const BANKS = list(`
  State Bank of India = state bank of india|sbin0\\d+; SBI Card = sbi cards?; SBI;
  HDFC Bank = hdfc bank|hdfc0\\d+; ICICI Bank = icici bank|icic0\\d+;
  Axis Bank = axis bank|utib0\\d+; Kotak Mahindra Bank = kotak|kkbk0\\d+;
  Punjab National Bank = punjab national bank|punb0\\d+;
  Bank of Baroda = bank of baroda|barb0[a-z]+; Canara Bank = canara bank|cnrb0\\d+;
  India Post = india post|department of posts; American Express; HSBC; Citibank;
  Standard Chartered; Barclays; NatWest; Lloyds; Santander; Monzo; Revolut; Chase; Wells Fargo;
  Capital One; Bank of America; US Bank = u s bank; PNC Bank; Truist; USAA; Navy Federal;
  TD Bank = td bank|td canada trust; Discover = ${asBrand('discover')}; Citi; Synchrony; RBC; BMO;
  CIBC; Scotiabank; RBS; TSB; ANZ; Westpac; DBS; OCBC; Emirates NBD; Charles Schwab
`);

const UTILITIES = list(`
  MSEDCL = msedcl|mahavitaran|maharashtra state electricity distribution; Tata Power;
  Adani Electricity; BESCOM = bescom|bangalore electricity supply; BSES Rajdhani; BSES Yamuna;
  Torrent Power; CESC; TANGEDCO = tangedco|tamil nadu generation and distribution;
  KSEB = kseb|kerala state electricity board; TSSPDCL; TGSPDCL; APSPDCL; UPPCL; PSPCL; WBSEDCL;
  JVVNL; DHBVN; UHBVN; BWSSB; Delhi Jal Board; Mahanagar Gas; Indraprastha Gas; Gujarat Gas;
  Airtel; Jio = jio(?: fiber)?; BSNL = bsnl|bharat sanchar nigam; MTNL; Vodafone; ACT Fibernet;
  British Gas; Thames Water; Xfinity; Verizon; AT&T; PG&E = pg&e|pacific gas (?:and|&) electric;
  DEWA; SDG&E = sdg&e|san diego gas; Con Edison; Southern California Edison; National Grid;
  Eversource; PSE&G; ComEd; FPL; Comcast; Spectrum = ${asBrand('spectrum')};
  T-Mobile = t[-· ]+mobile; EDF; Virgin Media; Hydro One; BC Hydro; Telstra; Optus; Singtel;
  Etisalat
`);

const AGENCIES = list(`
  DVLA = dvla|driver (?:and|&) vehicle licensing agency;
  Home Office = home office|uk visas (?:and|&) immigration;
  DVSA = dvsa|driver (?:and|&) vehicle standards agency; CDC = cdc|centers for disease control;
  NHS; HMRC = hmrc|hm revenue; IRS = internal revenue service|u s individual income tax|irs\\.gov;
  Canada Revenue Agency; Australian Taxation Office;
  RTA Dubai = rta dubai|roads (?:and|&) transport authority
`);

/** By name, or by code before a ZIP code. */
export const US_STATES = list(`
  Alabama = al; Alaska = ak; Arizona = az; Arkansas = ar; California = ca; Colorado = co;
  Connecticut = ct; Delaware = de; Florida = fl; Georgia = ga; Hawaii = hi; Idaho = id;
  Illinois = il; Indiana = in; Iowa = ia; Kansas = ks; Kentucky = ky; Louisiana = la; Maine = me;
  Maryland = md; Massachusetts = ma; Michigan = mi; Minnesota = mn; Mississippi = ms;
  Missouri = mo; Montana = mt; Nebraska = ne; Nevada = nv; New Hampshire = nh; New Jersey = nj;
  New Mexico = nm; New York = ny; North Carolina = nc; North Dakota = nd; Ohio = oh;
  Oklahoma = ok; Oregon = or; Pennsylvania = pa; Rhode Island = ri; South Carolina = sc;
  South Dakota = sd; Tennessee = tn; Texas = tx; Utah = ut; Vermont = vt; West Virginia = wv;
  Virginia = va; District of Columbia = dc; Washington = wa; Wisconsin = wi; Wyoming = wy
`).map(({ name, wording: code }) => ({
  name,
  wording: `${name.toLowerCase()}|(?<=[a-z][, ]{1,3})${code}(?=[ ,.-]{0,2}\\d{5}(?!\\d))`,
}));

const STATES = list(`
  Andhra Pradesh; Arunachal Pradesh; Assam; Bihar; Chhattisgarh; Goa; Gujarat; Haryana;
  Himachal Pradesh; Jharkhand; Karnataka; Kerala; Madhya Pradesh; Maharashtra; Manipur; Meghalaya;
  Mizoram; Nagaland; Odisha = odisha|orissa; Punjab; Rajasthan; Sikkim; Tamil Nadu; Telangana;
  Tripura; Uttar Pradesh; Uttarakhand; West Bengal; Delhi; Chandigarh; Puducherry; Ladakh;
  Jammu and Kashmir = jammu (?:and|&) kashmir; Ontario; Québec; British Columbia; Alberta;
  Manitoba; Saskatchewan; Nova Scotia; New Brunswick; New South Wales; Victoria; Queensland;
  Western Australia; South Australia; Tasmania
`);

/** A list gives a name its usual short form. An issuer need not be on one to be found. */
export const NAME_LISTS: Record<NameList, readonly ListedName[]> = {
  agencies: AGENCIES,
  americanStates: US_STATES,
  banks: BANKS,
  countries: COUNTRIES,
  insurers: INSURERS,
  states: [...STATES, ...US_STATES],
  utilities: UTILITIES,
};
