import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';

interface CameraButtonsProps {
  hasFix: boolean;
  /** Spells the button out for someone who has not yet been asked for their position. */
  isInviting: boolean;
  onZoom: (steps: number) => void;
  onLocate: () => void;
}

/** The heights that the locate button and the zoom buttons above it need. */
const ROOM_FOR = { locate: 44, zoom: 156 };

/** It takes the room that is left, and leaves out the buttons that do not fit. */
export function CameraButtons({ hasFix, isInviting, onZoom, onLocate }: CameraButtonsProps): ReactElement {
  const { t } = useTranslation('map');
  const [room, setRoom] = useState(Infinity);
  const locate = { label: t('locate.button'), glyph: hasFix ? LocateFixed : Locate, onPress: onLocate };
  const locateButton = isInviting ? (
    <Chip isOn {...locate} />
  ) : (
    <IconButton isFramed color={hasFix ? 'primary' : 'ink'} {...locate} />
  );
  return (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      className="flex-1 items-end justify-end gap-2"
    >
      {room >= ROOM_FOR.zoom && (
        <View className="rounded-control border border-line bg-ground">
          <IconButton isRepeatable glyph={Plus} label={t('zoomIn')} onPress={() => onZoom(1)} />
          <View className="mx-2 h-px bg-line" />
          <IconButton isRepeatable glyph={Minus} label={t('zoomOut')} onPress={() => onZoom(-1)} />
        </View>
      )}
      {room >= ROOM_FOR.locate && locateButton}
    </View>
  );
}
