// One import per icon: Metro would bundle the whole set for a root import.
import AppWindow from 'lucide-react-native/icons/app-window';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: Plus,
  back: ChevronLeft,
  calendar: CalendarDays,
  check: Check,
  clock: Clock,
  close: X,
  delete: Trash,
  down: ArrowDown,
  edit: Pencil,
  finish: Square,
  forward: ChevronRight,
  info: Info,
  lock: Lock,
  microphoneOff: MicOff,
  music: Music,
  pause: Pause,
  play: Play,
  search: Search,
  streak: Flame,
  subtract: Minus,
  tabs: AppWindow,
  timer: Timer,
  today: Sun,
  trophy: Trophy,
  tuner: AudioWaveform,
  up: ArrowUp,
  update: CircleArrowUp,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
