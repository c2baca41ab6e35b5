import { formatCount, formatQuantity } from '@wayword/contract/text';
import type { Trip } from '@wayword/contract/trip';
import type { ExportFormat } from '@wayword/contract/trip-export';

type ExportOption = {
  format: ExportFormat;
  title: string;
  /** What the file holds, or what the trip needs before it can be exported. */
  subtitle: string;
  isAvailable: boolean;
};

export function listExportOptions({ items, startDate }: Trip): ExportOption[] {
  const pinCount = items.filter((item) => item.lat !== null).length;
  const pinSummary = `Only pinned tips: ${formatCount(pinCount)} of ${formatCount(items.length)}.`;
  return [
    {
      format: 'kml',
      title: 'Map (KML)',
      subtitle:
        items.length > 0
          ? `For Organic Maps and Google My Maps. ${formatQuantity(items.length, 'tip')}, ${formatCount(pinCount)} with a pin.`
          : 'Add a tip to the trip first.',
      isAvailable: items.length > 0,
    },
    {
      format: 'gpx',
      title: 'Waypoints (GPX)',
      subtitle:
        pinCount > 0 ? `For OsmAnd and GPS devices. ${pinSummary}` : 'Put a pin on a tip first.',
      isAvailable: pinCount > 0,
    },
    {
      format: 'ics',
      title: 'Calendar (ICS)',
      subtitle: startDate ? 'The trip, and each tip on its day.' : 'Give the trip dates first.',
      isAvailable: startDate !== null,
    },
  ];
}
