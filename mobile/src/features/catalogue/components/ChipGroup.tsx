import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Words } from '@/components/ui/Words';

export function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Words kind="strong">{title}</Words>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

interface AnyOfProps<Value> {
  title: string;
  values: readonly Value[];
  chosen: readonly Value[];
  labelOf: (value: Value) => string;
  onChange: (chosen: Value[]) => void;
}

export function AnyOf<Value extends string>(props: AnyOfProps<Value>): ReactElement {
  const { title, values, chosen, labelOf, onChange } = props;
  const toggle = (toggled: Value): void =>
    onChange(values.filter((value) => chosen.includes(value) !== (value === toggled)));
  return (
    <ChipGroup title={title}>
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={labelOf(value)}
          isOn={chosen.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </ChipGroup>
  );
}
