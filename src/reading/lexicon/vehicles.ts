import type { Wording } from '../kinds/kind';

/** Words and insurers' short forms that are makes only after a model year: "2019 RAM". */
const AFTER_YEAR = 'ram|lincoln|mini|genesis|mercury|saturn|toyt|hond|chev|niss|hyun|volk|suba';

export const MAKES: Wording = `
  maruti(?: suzuki)?|suzuki|hyundai|tata(?! ai[ag])|mahindra|honda|toyota|kia|renault|nissan|
  skoda|volkswagen|vw|ford|chevrolet|fiat|jeep|mg|citroen|datsun|isuzu|bmw|audi|
  mercedes(?: benz)?|volvo|jaguar|land rover|lexus|byd|tesla|mazda(?!\\d)|subaru|mitsubishi|peugeot|
  vauxhall|opel|dodge|gmc|buick|dacia|hero|bajaj(?! allianz| general| fin)|tvs|royal enfield|
  yamaha|ktm|ather|ola|vespa|piaggio|aprilia|jawa|kawasaki|triumph|ducati|harley davidson|acura|
  cadillac|chrysler|chevy|infiniti|porsche|pontiac|rivian|(?<=(?:19|20)\\d\\d[ ])(?:${AFTER_YEAR})`;

/** What follows a model's name: its trim, engine, fuel and gearbox. */
export const TRIMS: Wording = `
  [lvz][xd]i|[sezvgl]x|x[zmet]a?|[aw]x?\\d|ht[ekx]|dlx|std|deluxe|disc|drum|abs|cbs|dts i|fi|
  bs (?:iv|vi|\\d)|\\d\\.\\d[a-z]*|\\d+ cc|petrol|diesel|cng|hybrid|a?mt|at|cvt|dct|vtvt|crdi|
  i vtec|t[sd]i|sportz|magna|asta|sigma|delta|zeta|alpha|(?:19|20)\\d\\d(?!\\d)|sedan|hatchback|
  saloon|suv|\\d ?(?:dr|door)|titanium|empowered`;

/** The rest of a maker's legal name. */
export const MAKER_WORDS: Wording = `
  ^(?:\\([^)]{6,40}\\)|[\\s/,&.()-]|(?:motors?|motocorp|motor cycles?|scooters?|and|auto|cars?|india|
  company|co|pvt|private|p|ltd|limited|kirloskar|mahindra|energy|electric|passenger|vehicles)\\b)*`;

/** Makes and models that tell a car from a two-wheeler where a policy says only "motor". */
export const CARS: Wording = `
  maruti|hyundai|toyota|mahindra (?:&|and)|kia|skoda|volkswagen|renault|nissan|ford|chevrolet|
  tata motors|honda (?:cars|city|amaze|civic|accord|jazz)|wagon r|baleno|dzire|brezza|ertiga|
  creta|nexon|tiago|altroz|xuv|scorpio|bolero|innova|seltos`;

export const TWO_WHEELERS: Wording = `
  royal enfield|tvs|yamaha|vespa|ather|ktm|hero|harley|kawasaki|ducati|aprilia|jawa|ola s1|activa|
  splendor|pulsar|jupiter|chetak|dominar|platina|avenger|gixxer|burgman|access 125|
  honda (?:shine|unicorn|dio|hornet|livo|cb)`;
