import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, Words } from './Words';

interface FactRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A muted label on the left and its value on the right; a value that does not fit goes below. */
export function FactRow({ label, value, tone }: FactRowProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <Words tone="muted" className="max-w-full">
        {label}
      </Words>
      <Words kind="strong" tone={tone} className="max-w-full grow text-right">
        {value}
      </Words>
    </View>
  );
}
