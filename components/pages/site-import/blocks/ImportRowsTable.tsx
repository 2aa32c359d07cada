import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { DataTable, type TableColumn } from '@/components/common/DataTable';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Text } from '@/components/common/Text';
import { downloadErrorReport } from '@/components/pages/site-import/workbooks';
import type { ImportResult, ImportRow } from '@/domain/api/siteImport';
import { formatCount } from '@/utils/formatNumber';

import { countAcceptedRows } from './ImportCounts';

type Column = TableColumn<ImportRow & { message?: string }>;

const EMPTY_CELL = '—';

const IDENTITY_COLUMNS: Column[] = [
  { title: 'Row', width: 72, renderCell: ({ rowNumber }) => <Text color="muted">{rowNumber}</Text> },
  {
    title: 'Store ID',
    flex: 1.5,
    renderCell: ({ values }) => <Text variant="label">{values.storeId || EMPTY_CELL}</Text>,
  },
];
const NAME_COLUMN: Column = { title: 'Name', flex: 2, renderCell: ({ values }) => values.name || EMPTY_CELL };

const ERROR_COLUMNS: Column[] = [
  ...IDENTITY_COLUMNS,
  { ...NAME_COLUMN, minTableWidth: 600 },
  { title: 'Problem', flex: 2.5, renderCell: ({ message }) => <Text color="danger">{message}</Text> },
];

const ACCEPTED_COLUMNS: Column[] = [
  ...IDENTITY_COLUMNS,
  NAME_COLUMN,
  { title: 'Address', flex: 2, minTableWidth: 900, renderCell: ({ values }) => values.address || EMPTY_CELL },
  { title: 'City', minTableWidth: 600, renderCell: ({ values }) => values.city || EMPTY_CELL },
  { title: 'Region', minTableWidth: 750, renderCell: ({ values }) => values.region || EMPTY_CELL },
  {
    title: 'Coordinates',
    flex: 1.5,
    minTableWidth: 600,
    renderCell: ({ values }) =>
      values.coordinates || [values.latitude, values.longitude].filter(Boolean).join(', ') || EMPTY_CELL,
  },
];

type ImportRowsTableProps = { result: ImportResult; fileName: string; isSaved: boolean };

export function ImportRowsTable({ result, fileName, isSaved }: ImportRowsTableProps) {
  const { errors, sampleRows } = result;
  const acceptedCount = countAcceptedRows(result);
  const [chosenTab, setChosenTab] = useState<'errors' | 'accepted'>();
  const tab = chosenTab ?? (errors.length > 0 ? 'errors' : 'accepted');
  const isErrorTab = tab === 'errors';

  const toolbar = (
    <>
      <SegmentedTabs
        value={tab}
        onChange={setChosenTab}
        tabs={[
          { value: 'errors', label: `Errors (${formatCount(errors.length)})` },
          { value: 'accepted', label: `${isSaved ? 'Imported' : 'Ready'} (${formatCount(acceptedCount)})` },
        ]}
      />
      <Text variant="caption" className="grow">
        {!isErrorTab && acceptedCount > sampleRows.length ? `Showing the first ${formatCount(sampleRows.length)}` : ''}
      </Text>
      {errors.length > 0 && (
        <Button
          variant="secondary"
          size="small"
          icon="download"
          label="Download error report"
          onPress={() => downloadErrorReport(fileName, errors)}
        />
      )}
    </>
  );

  // The absolute layer bounds the table's height inside the scrolling page, which keeps its rows virtualised.
  return (
    <View className={isSaved ? 'min-h-[440px] grow' : 'min-h-80 grow'}>
      <View className="absolute inset-0">
        <DataTable
          key={tab}
          accessibilityLabel={isErrorTab ? 'Rows with errors' : 'Accepted rows'}
          toolbar={toolbar}
          columns={isErrorTab ? ERROR_COLUMNS : ACCEPTED_COLUMNS}
          result={{ data: isErrorTab ? errors : sampleRows }}
          getKey={(row) => String(row.rowNumber)}
          empty={{
            isCompact: true,
            ...(isErrorTab
              ? { icon: 'checkCircle', tone: 'green', title: 'No errors' }
              : { icon: 'table', title: 'No rows to import' }),
          }}
        />
      </View>
    </View>
  );
}
