import type { Tone } from '../../theme/colors';
import type { ExportTool } from '../../types/export';
import type { IconName } from '../common/Icon';

export interface ToolLook {
  title: string;
  purpose: string;
  icon: IconName;
  tone: Tone;
}

export const TOOLS: Record<ExportTool, ToolLook> = {
  compress: {
    title: 'Compress',
    purpose: 'A PDF or JPEG under a portal’s size limit, as clear as it can be.',
    icon: 'contract-outline',
    tone: 'indigo',
  },
  photocopy: {
    title: 'Photocopy',
    purpose: 'Front and back of an ID card or passport on one A4 page, at actual size.',
    icon: 'print-outline',
    tone: 'green',
  },
  combine: {
    title: 'Combined PDF',
    purpose: 'One searchable file, with an index page and bookmarks.',
    icon: 'documents-outline',
    tone: 'amber',
  },
  zip: {
    title: 'ZIP',
    purpose: 'A PDF for each document, sorted by person and folder.',
    icon: 'archive-outline',
    tone: 'sky',
  },
};

export const TOOL_IDS = Object.keys(TOOLS) as ExportTool[];
