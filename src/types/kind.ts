export const BUILT_IN_FOLDER_KINDS = [
  'identity',
  'education',
  'finance',
  'insurance',
  'property_vehicle',
  'medical',
  'employment',
  'registration',
  'other',
] as const;

/** Also the fixed id of that built-in folder. */
export type BuiltInFolderKind = (typeof BUILT_IN_FOLDER_KINDS)[number];

/** What the app, outside the reader, knows about a kind of paper. */
export interface KindFacts {
  /** Stored in records, so never renamed: `car_policy`. */
  id: string;
  /** The first part of a generated name: "Car Insurance". */
  label: string;
  folder: BuiltInFolderKind;
  /** Everyday spellings that a search accepts, in lower case: "aadhar", "dl", "rc". */
  aliases: readonly string[];
  /** What its own number is called: "Policy number". */
  numberLabel: string;
  isPolicy: boolean;
  /** A later paper of this kind, for the same vehicle or person, can replace it. */
  renewable: boolean;
  /** Its place in the vehicle view. */
  vehicleSlot: 'registration' | 'emission' | 'policy' | null;
  /** Its real size on a photocopy. */
  paperSize: 'card' | 'passport' | 'sheet';
}
