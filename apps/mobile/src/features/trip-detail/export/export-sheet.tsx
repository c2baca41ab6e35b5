import type { Trip } from '@wayword/contract/trip';
import {
  exportMediaTypes,
  getExportFileName,
  type ExportFormat,
} from '@wayword/contract/trip-export';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '@/lib/api/api-error';
import { saveTextFile } from '@/lib/device/save-file';
import { useActions } from '@/lib/runtime/use-actions';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Spinner } from '@/ui/spinner';

import { listExportOptions } from './export-options';

const formatIcons = { kml: MapIcon, gpx: MapPinned, ics: CalendarDays };

type ExportSheetProps = { trip: Trip; visible: boolean; onClose: () => void };

export function ExportSheet({ trip, visible, onClose }: ExportSheetProps): ReactNode {
  return (
    <Sheet title="Export this trip" visible={visible} onClose={onClose}>
      <ExportFormatList trip={trip} onClose={onClose} />
    </Sheet>
  );
}

function ExportFormatList({ trip, onClose }: Omit<ExportSheetProps, 'visible'>): ReactNode {
  const actions = useActions();
  const [{ pendingFormat, errorMessage }, setState] = useState<{
    pendingFormat?: ExportFormat;
    errorMessage?: string;
  }>({});

  async function exportTrip(format: ExportFormat): Promise<void> {
    setState({ pendingFormat: format });
    try {
      await saveTextFile({
        fileName: getExportFileName(trip.title, format),
        mimeType: exportMediaTypes[format],
        text: await actions.exportTrip(trip.id, format),
      });
      setState({});
      onClose();
    } catch (error) {
      setState({ errorMessage: describeError(error) });
    }
  }

  return (
    <View>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {listExportOptions(trip).map(({ format, title, subtitle, isAvailable }) => (
        <ListRow
          key={format}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={formatIcons[format]} />}
          trailing={pendingFormat === format && <Spinner />}
          chevron={isAvailable && pendingFormat !== format}
          disabled={pendingFormat !== undefined}
          onPress={isAvailable ? () => exportTrip(format) : undefined}
        />
      ))}
    </View>
  );
}
