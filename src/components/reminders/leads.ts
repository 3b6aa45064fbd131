export const LEADS = [
  {
    setting: 'policyLeadDays',
    title: 'Policies',
    caption: 'Car, two-wheeler, health, term and life insurance',
    icon: 'shield-checkmark',
    tone: 'amber',
  },
  {
    setting: 'otherLeadDays',
    title: 'Other documents',
    caption: 'Passports, licences, PUC certificates and the rest',
    icon: 'id-card',
    tone: 'indigo',
  },
] as const;

export type Lead = (typeof LEADS)[number];
