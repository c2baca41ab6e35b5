import { truncateText } from '@wayword/contract/text';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';

import { useStyles } from './save-place-button.styles';

const MAX_TITLE_LENGTH = 14;

type SavePlaceButtonProps = {
  placeName: string;
  /** Titles of the trips that already contain the place. */
  tripTitles: string[];
  onPress: () => void;
};

function getLabel([firstTitle, ...otherTitles]: string[]): string {
  if (firstTitle === undefined) return 'Save to trip';
  return otherTitles.length === 0
    ? `In ${truncateText(firstTitle, MAX_TITLE_LENGTH)}`
    : `In ${otherTitles.length + 1} trips`;
}

export function SavePlaceButton({
  placeName,
  tripTitles,
  onPress,
}: SavePlaceButtonProps): ReactNode {
  const styles = useStyles();
  const label = getLabel(tripTitles);
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${placeName}`}
      variant={tripTitles.length > 0 ? 'selected' : 'tonal'}
      size="small"
      onPress={onPress}
      style={styles.button}
    />
  );
}
