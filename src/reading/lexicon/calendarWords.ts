/** Each month in English, then in the languages that passports and permits most often use. */
export const MONTHS = [
  'january|jan|janvier|janv|januar|januari|enero|ene|janeiro|gennaio|gen',
  'february|feb|fevrier|fevr|fev|februar|februari|febrero|fevereiro|febbraio',
  'march|mar|mars|marz|maart|maa|mrt|marzo|marco',
  'april|apr|avril|avr|abril|abr|aprile',
  'may|mai|mei|mayo|maio|maggio|mag|maj',
  'june|jun|juin|juni|junio|junho|giugno|giu',
  'july|jul|juillet|juil|juli|julio|julho|luglio|lug',
  'august|aug|aout|aou|augustus|agosto|ago',
  'september|sept|sep|septembre|septiembre|setembro|settembre|set',
  'october|oct|octobre|oktober|okt|octubre|outubro|ottobre|ott',
  'november|nov|novembre|noviembre|novembro',
  'december|dec|decembre|dezember|dez|diciembre|dic|dezembro|dicembre',
];

export const CARDINALS = (
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ');

export const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'
).split(' ');
