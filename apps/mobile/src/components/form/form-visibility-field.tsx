import type { Post } from '@wayword/contract/post';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SwitchRow } from '@/ui/switch-row';

const defaultDescriptions = {
  public: 'It shows in the feed and in search.',
  private: 'Private: only you can see it.',
};

type FormVisibilityFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Post['visibility']>;
  label?: string;
  descriptions?: Record<Post['visibility'], string>;
};

export function FormVisibilityField<Values extends FieldValues, Output>({
  control,
  name,
  label = 'Share with everyone',
  descriptions = defaultDescriptions,
}: FormVisibilityFieldProps<Values, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const isPublic = value === 'public';
  return (
    <SwitchRow
      label={label}
      description={isPublic ? descriptions.public : descriptions.private}
      value={isPublic}
      onValueChange={(isOn) => onChange(isOn ? 'public' : 'private')}
    />
  );
}
