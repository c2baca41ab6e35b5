import { countLimits } from '@wayword/contract/limits';
import { formatQuantity } from '@wayword/contract/text';
import type { Trip } from '@wayword/contract/trip';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileUp from 'lucide-react-native/icons/file-up';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/offline-banner';
import { TripLoader } from '@/components/trip/trip-loader';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormScreen } from '@/ui/form-screen';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { ImportPreview } from './import-preview';
import { FILE_SIZE_LABEL, usePlaceFile } from './use-place-file';

const sources = [
  {
    icon: Bookmark,
    title: 'Google Maps lists',
    subtitle:
      'In Google Takeout, export Saved and Maps (your places). Unzip it, then pick a list’s CSV or Saved Places.json.',
  },
  { icon: MapIcon, title: 'Google My Maps', subtitle: 'Export the map as KML, not KMZ.' },
  {
    icon: MapPinned,
    title: 'Mapstr and other map apps',
    subtitle: 'Export as GeoJSON, KML or GPX.',
  },
  {
    icon: Table,
    title: 'Your own spreadsheet',
    subtitle:
      'Save it as CSV UTF-8 with a Name column. Note, URL, Latitude and Longitude are optional.',
  },
];

export function ImportScreen(): ReactNode {
  return <TripLoader>{(trip) => <PlaceImport trip={trip} />}</TripLoader>;
}

function PlaceImport({ trip }: { trip: Trip }): ReactNode {
  const { file, errorMessage, isReading, chooseFile, clearFile } = usePlaceFile();
  if (file) return <ImportPreview trip={trip} file={file} onBack={clearFile} />;

  return (
    <FormScreen
      title="Import places"
      fallbackHref={`/trips/${trip.id}`}
      banner={<OfflineBanner />}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button label="Choose a file" icon={FileUp} loading={isReading} onPress={chooseFile} />
        </>
      }
    >
      <Text>
        Bring the places you saved elsewhere into {trip.title}. You tick which ones to keep.
      </Text>
      <Card>
        {sources.map(({ icon, ...texts }) => (
          <ListRow key={texts.title} {...texts} leading={<IconTile icon={icon} />} />
        ))}
      </Card>
      <Text variant="caption">
        Up to {FILE_SIZE_LABEL} and {formatQuantity(countLimits.tripItems, 'place')}. We don’t keep
        the file.
      </Text>
    </FormScreen>
  );
}
