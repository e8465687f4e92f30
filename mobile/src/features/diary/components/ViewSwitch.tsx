import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';

const VIEWS = ['visits', 'album'] as const;
export type DiaryView = (typeof VIEWS)[number];

interface ViewSwitchProps {
  chosen: DiaryView;
  onChoose: (view: DiaryView) => void;
}

export function ViewSwitch({ chosen, onChoose }: ViewSwitchProps): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <View
      role="radiogroup"
      aria-label={t('view.label')}
      className="flex-row flex-wrap rounded-card bg-well p-0.5"
    >
      {VIEWS.map((view) => (
        <Tappable
          key={view}
          role="radio"
          aria-checked={view === chosen}
          onPress={() => onChoose(view)}
          className={`min-h-11 grow basis-[4.5rem] items-center justify-center rounded-control border px-2 active:opacity-70 ${view === chosen ? 'border-line bg-ground' : 'border-transparent'}`}
        >
          <Words kind="strong" tone={view === chosen ? 'deep' : 'quiet'}>
            {t(`view.${view}`)}
          </Words>
        </Tappable>
      ))}
    </View>
  );
}
