import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import Castle from 'lucide-react-native/icons/castle';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Signpost from 'lucide-react-native/icons/signpost';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '@/components/ui/Icon';
import type { Pitch } from '../types';

export const PITCH_GLYPHS: Record<Pitch, Glyph> = {
  general: Castle,
  practicalInfo: Clock,
  gettingThere: Signpost,
  fullGallery: Images,
  fullGuestbook: BookOpenText,
  filters: SlidersHorizontal,
  eventCalendar: CalendarDays,
  manualVisits: CalendarPlus,
  visitPhotos: Camera,
  customLists: ListPlus,
  publicLists: Users,
  statistics: ChartColumn,
};
