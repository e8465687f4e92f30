import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Words } from '@/components/ui/Words';
import type { Step } from '@/data/lists/changeLists.service';

interface ArrangeRowProps {
  name: string;
  /** Tells namesakes apart. */
  summary?: string;
  index: number;
  count: number;
  onMove: (step: Step) => void;
  onRemove?: () => void;
}

/** Buttons rather than dragging, so that it works with a screen reader too. */
export function ArrangeRow(props: ArrangeRowProps): ReactElement {
  const { summary, index, count, onMove, onRemove } = props;
  const name = summary ? `${props.name} (${summary})` : props.name;
  const { t } = useTranslation('lists');
  return (
    <Card className="flex-row flex-wrap items-center justify-end">
      <View className="grow basis-32">
        <Words kind="strong">{props.name}</Words>
        {summary ? (
          <Words kind="meta" tone="muted">
            {summary}
          </Words>
        ) : null}
      </View>
      <View className="flex-row">
        <IconButton
          glyph={ArrowUp}
          label={t('moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          glyph={ArrowDown}
          label={t('moveDown', { name })}
          isDisabled={index === count - 1}
          onPress={() => onMove(1)}
        />
        {onRemove && <IconButton glyph={X} color="danger" label={t('remove', { name })} onPress={onRemove} />}
      </View>
    </Card>
  );
}
