import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/theme';
import type { ReportKind } from '@/domain/api/reports';

type ReportKindDetails = { icon: IconName; tone: Tone; fileType: string; description: string };

export const REPORT_KINDS: Record<ReportKind, ReportKindDetails> = {
  recce_deck: {
    icon: 'ruler',
    tone: 'blue',
    fileType: 'PowerPoint',
    description: 'Sizes and photos from each submitted or approved recce. No prices.',
  },
  completion_deck: {
    icon: 'images',
    tone: 'navy',
    fileType: 'PowerPoint',
    description: 'Before and after for each submitted or completed deployment. No prices.',
  },
  tracker: {
    icon: 'table',
    tone: 'green',
    fileType: 'Excel',
    description: 'Every site’s status, a production list from approved recces, and any costs you can see.',
  },
};
