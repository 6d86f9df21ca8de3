// Icons are imported one by one: the package root adds 1.9 MB to the bundle.
import Apple from 'lucide-react-native/icons/apple'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Bean from 'lucide-react-native/icons/bean'
import Calendar from 'lucide-react-native/icons/calendar'
import Carrot from 'lucide-react-native/icons/carrot'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Circle from 'lucide-react-native/icons/circle'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import Download from 'lucide-react-native/icons/download'
import Droplets from 'lucide-react-native/icons/droplets'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Eraser from 'lucide-react-native/icons/eraser'
import Flag from 'lucide-react-native/icons/flag'
import Flower from 'lucide-react-native/icons/flower'
import Flower2 from 'lucide-react-native/icons/flower-2'
import Footprints from 'lucide-react-native/icons/footprints'
import Grid3x3 from 'lucide-react-native/icons/grid-3x3'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import House from 'lucide-react-native/icons/house'
import Info from 'lucide-react-native/icons/info'
import Keyboard from 'lucide-react-native/icons/keyboard'
import LandPlot from 'lucide-react-native/icons/land-plot'
import Languages from 'lucide-react-native/icons/languages'
import Leaf from 'lucide-react-native/icons/leaf'
import LeafyGreen from 'lucide-react-native/icons/leafy-green'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Map from 'lucide-react-native/icons/map'
import MapPin from 'lucide-react-native/icons/map-pin'
import Mic from 'lucide-react-native/icons/mic'
import Minus from 'lucide-react-native/icons/minus'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import Nut from 'lucide-react-native/icons/nut'
import Package from 'lucide-react-native/icons/package'
import PenLine from 'lucide-react-native/icons/pen-line'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Ruler from 'lucide-react-native/icons/ruler'
import SatelliteDish from 'lucide-react-native/icons/satellite-dish'
import Scale from 'lucide-react-native/icons/scale'
import Scan from 'lucide-react-native/icons/scan'
import Settings from 'lucide-react-native/icons/settings'
import Split from 'lucide-react-native/icons/split'
import SprayCan from 'lucide-react-native/icons/spray-can'
import Sprout from 'lucide-react-native/icons/sprout'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import Sun from 'lucide-react-native/icons/sun'
import Tractor from 'lucide-react-native/icons/tractor'
import Trash from 'lucide-react-native/icons/trash'
import TreePalm from 'lucide-react-native/icons/tree-palm'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Truck from 'lucide-react-native/icons/truck'
import Undo2 from 'lucide-react-native/icons/undo-2'
import User from 'lucide-react-native/icons/user'
import Users from 'lucide-react-native/icons/users'
import Volume2 from 'lucide-react-native/icons/volume-2'
import Wallet from 'lucide-react-native/icons/wallet'
import Wheat from 'lucide-react-native/icons/wheat'
import X from 'lucide-react-native/icons/x'

export const ICONS = {
  apple: Apple,
  archive: Archive,
  'archive-restore': ArchiveRestore,
  'arrow-left': ArrowLeft,
  'audio-lines': AudioLines,
  bean: Bean,
  calendar: Calendar,
  carrot: Carrot,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  circle: Circle,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  clock: Clock,
  download: Download,
  droplets: Droplets,
  ellipsis: Ellipsis,
  eraser: Eraser,
  flag: Flag,
  flower: Flower,
  'flower-2': Flower2,
  footprints: Footprints,
  'grid-3x3': Grid3x3,
  'hand-coins': HandCoins,
  house: House,
  info: Info,
  keyboard: Keyboard,
  'land-plot': LandPlot,
  languages: Languages,
  leaf: Leaf,
  'leafy-green': LeafyGreen,
  'locate-fixed': LocateFixed,
  map: Map,
  'map-pin': MapPin,
  mic: Mic,
  minus: Minus,
  'notebook-pen': NotebookPen,
  nut: Nut,
  package: Package,
  'pen-line': PenLine,
  pencil: Pencil,
  play: Play,
  plus: Plus,
  'rotate-ccw': RotateCcw,
  ruler: Ruler,
  'satellite-dish': SatelliteDish,
  scale: Scale,
  scan: Scan,
  settings: Settings,
  split: Split,
  'spray-can': SprayCan,
  sprout: Sprout,
  square: Square,
  'square-check': SquareCheck,
  sun: Sun,
  tractor: Tractor,
  trash: Trash,
  'tree-palm': TreePalm,
  'trending-down': TrendingDown,
  'trending-up': TrendingUp,
  'triangle-alert': TriangleAlert,
  truck: Truck,
  'undo-2': Undo2,
  user: User,
  users: Users,
  'volume-2': Volume2,
  wallet: Wallet,
  wheat: Wheat,
  x: X,
}

export type IconName = keyof typeof ICONS
