import { View } from 'react-native';

import { DocumentRow } from '@/components/common/DocumentRow';
import { TextLink } from '@/components/common/TextLink';
import { useDisclosure } from '@/components/common/useDisclosure';
import { REPORT_KINDS } from '@/components/pages/reports/reportKinds';
import type { Report } from '@/domain/api/reports';
import { formatShortDate } from '@/utils/formatDate';
import { formatFileSize } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

const COLLAPSED_FILE_COUNT = 3;

export function ReportFiles({ report: { kind, files, expiresAt } }: { report: Report }) {
  const fullList = useDisclosure();
  const visibleFiles = fullList.isOpen ? files : files.slice(0, COLLAPSED_FILE_COUNT);

  return (
    <>
      <View className="gap-1">
        {visibleFiles.map(({ id, fileUrl, fileName, byteCount }, index) => (
          <DocumentRow
            key={id}
            fileUrl={fileUrl}
            fileName={fileName}
            title={files.length > 1 ? `Part ${index + 1} of ${files.length}` : `${REPORT_KINDS[kind].fileType} file`}
            subtitle={joinDetails(formatFileSize(byteCount), `Available until ${formatShortDate(expiresAt)}`)}
          />
        ))}
      </View>
      {visibleFiles.length < files.length && (
        <TextLink label={`Show all ${files.length} parts`} onPress={fullList.open} className="self-start" />
      )}
    </>
  );
}
