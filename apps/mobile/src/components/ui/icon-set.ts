// One import per icon: Metro would bundle the whole set for a root import.
import AppWindow from 'lucide-react-native/icons/app-window';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import Metronome from 'lucide-react-native/icons/metronome';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import Monitor from 'lucide-react-native/icons/monitor';
import Moon from 'lucide-react-native/icons/moon';
import MoveRight from 'lucide-react-native/icons/move-right';
import Music from 'lucide-react-native/icons/music';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Upload from 'lucide-react-native/icons/upload';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: Plus,
  archive: Archive,
  back: ChevronLeft,
  calendar: CalendarDays,
  check: Check,
  clock: Clock,
  close: X,
  computer: Monitor,
  copy: Copy,
  delete: Trash,
  down: ArrowDown,
  download: Download,
  drag: GripVertical,
  drone: Radio,
  edit: Pencil,
  expand: ChevronDown,
  finish: Square,
  forward: ChevronRight,
  goal: Target,
  info: Info,
  insights: ChartColumn,
  journal: NotebookText,
  link: Link,
  list: List,
  lock: Lock,
  metronome: Metronome,
  microphoneOff: MicOff,
  music: Music,
  pause: Pause,
  phone: Smartphone,
  piece: BookOpen,
  play: Play,
  print: Printer,
  qr: QrCode,
  reminder: Bell,
  report: FileText,
  rest: Moon,
  restore: ArchiveRestore,
  search: Search,
  server: Server,
  settings: Settings,
  share: Share,
  sound: Volume2,
  streak: Flame,
  subtract: Minus,
  sync: RefreshCw,
  syncOff: CloudOff,
  table: Table,
  tabs: AppWindow,
  tap: Pointer,
  timer: Timer,
  today: Sun,
  trendDown: TrendingDown,
  trendFlat: MoveRight,
  trendUp: TrendingUp,
  trophy: Trophy,
  tuner: AudioWaveform,
  up: ArrowUp,
  update: CircleArrowUp,
  upload: Upload,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
