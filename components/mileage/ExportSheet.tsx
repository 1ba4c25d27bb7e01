import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Footnote } from '@components/ui/Footnote';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/overlay/Sheet';
import { RowGroup } from '@components/ui/RowGroup';
import { SegmentedControl } from '@components/ui/SegmentedControl';
import { usePalette } from '@context/AppearanceContext';
import { useRuntime } from '@context/RuntimeContext';
import { useData } from '@hooks/useData';
import type { Vehicle } from '@lib/domain/records/vehicle';
import { getShortName } from '@lib/domain/vehicle';
import { getUserMessage } from '@lib/errors';
import { type ExportFormat, exportMileage } from '@stores/mileageExport';

interface ExportSheetProps {
  vehicle: Vehicle;
  year: number;
  onClose: () => void;
}

const FORMAT_ROWS = [
  {
    format: 'pdf',
    icon: 'file-document-outline',
    title: 'Tax report (PDF)',
    detail: 'Schedule C totals and every trip',
  },
  {
    format: 'csv',
    icon: 'table',
    title: 'Spreadsheet (CSV)',
    detail: 'One row for each trip',
  },
] as const;

export function ExportSheet({ vehicle, year, onClose }: ExportSheetProps) {
  const runtime = useRuntime();
  const { tones } = usePalette();
  const hasOtherVehicles = useData((state) => state.vehicles.length > 1);
  const hasUnreadableData = useData((state) => state.unreadableNames.length > 0);
  const [scope, setScope] = useState<'one' | 'all'>('one');
  const [busyFormat, setBusyFormat] = useState<ExportFormat | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function shareExport(format: ExportFormat) {
    if (busyFormat) return;
    setBusyFormat(format);
    setFailureMessage(null);
    try {
      await exportMileage(runtime, { format, year, vehicle: scope === 'one' ? vehicle : null });
    } catch (error) {
      setFailureMessage(getUserMessage(error, "Couldn't create the file. Try again."));
    } finally {
      setBusyFormat(null);
    }
  }

  return (
    <Sheet title={`Export ${year}`} onClose={onClose}>
      {hasOtherVehicles && (
        <SegmentedControl
          label="Vehicles to export"
          options={[
            { value: 'one', label: getShortName(vehicle) },
            { value: 'all', label: 'All vehicles' },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      <RowGroup>
        {FORMAT_ROWS.map(({ format, ...row }) => (
          <ListRow
            key={format}
            {...row}
            trailing={
              format === busyFormat ? (
                <ActivityIndicator aria-label="Creating the file" color={tones.accent.text} />
              ) : undefined
            }
            onPress={() => void shareExport(format)}
          />
        ))}
      </RowGroup>
      {hasUnreadableData && (
        <Notice
          tone="warning"
          message="Some saved data can't be read, so trips may be missing from the export."
        />
      )}
      {failureMessage !== null && <Notice isAlert tone="danger" message={failureMessage} />}
      <Footnote icon="information-outline">
        Keep a copy for at least three years after you file.
      </Footnote>
    </Sheet>
  );
}
