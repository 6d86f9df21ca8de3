// Icons are imported one by one: the package root adds 1.9 MB to the bundle.
import Apple from 'lucide-react-native/icons/apple'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Banknote from 'lucide-react-native/icons/banknote'
import Bean from 'lucide-react-native/icons/bean'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Calendar from 'lucide-react-native/icons/calendar'
import Camera from 'lucide-react-native/icons/camera'
import Carrot from 'lucide-react-native/icons/carrot'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Circle from 'lucide-react-native/icons/circle'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import Cloud from 'lucide-react-native/icons/cloud'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Download from 'lucide-react-native/icons/download'
import Droplets from 'lucide-react-native/icons/droplets'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Eraser from 'lucide-react-native/icons/eraser'
import FileDown from 'lucide-react-native/icons/file-down'
import FilePenLine from 'lucide-react-native/icons/file-pen-line'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import FileUp from 'lucide-react-native/icons/file-up'
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern'
import Flag from 'lucide-react-native/icons/flag'
import Flower from 'lucide-react-native/icons/flower'
import Flower2 from 'lucide-react-native/icons/flower-2'
import Footprints from 'lucide-react-native/icons/footprints'
import Grid3x3 from 'lucide-react-native/icons/grid-3x3'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Handshake from 'lucide-react-native/icons/handshake'
import House from 'lucide-react-native/icons/house'
import IdCard from 'lucide-react-native/icons/id-card'
import Image from 'lucide-react-native/icons/image'
import Info from 'lucide-react-native/icons/info'
import Keyboard from 'lucide-react-native/icons/keyboard'
import LandPlot from 'lucide-react-native/icons/land-plot'
import Languages from 'lucide-react-native/icons/languages'
import Leaf from 'lucide-react-native/icons/leaf'
import LeafyGreen from 'lucide-react-native/icons/leafy-green'
import List from 'lucide-react-native/icons/list'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Lock from 'lucide-react-native/icons/lock'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import Mail from 'lucide-react-native/icons/mail'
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
import Repeat from 'lucide-react-native/icons/repeat'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Ruler from 'lucide-react-native/icons/ruler'
import SatelliteDish from 'lucide-react-native/icons/satellite-dish'
import Scale from 'lucide-react-native/icons/scale'
import Scan from 'lucide-react-native/icons/scan'
import Search from 'lucide-react-native/icons/search'
import Settings from 'lucide-react-native/icons/settings'
import Share2 from 'lucide-react-native/icons/share-2'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Split from 'lucide-react-native/icons/split'
import SprayCan from 'lucide-react-native/icons/spray-can'
import Sprout from 'lucide-react-native/icons/sprout'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import Store from 'lucide-react-native/icons/store'
import Sun from 'lucide-react-native/icons/sun'
import Tractor from 'lucide-react-native/icons/tractor'
import Trash from 'lucide-react-native/icons/trash'
import TreePalm from 'lucide-react-native/icons/tree-palm'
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
  'arrow-right': ArrowRight,
  'audio-lines': AudioLines,
  banknote: Banknote,
  bean: Bean,
  bell: Bell,
  'bell-off': BellOff,
  'bell-ring': BellRing,
  calendar: Calendar,
  camera: Camera,
  carrot: Carrot,
  'chart-column': ChartColumn,
  check: Check,
  'check-check': CheckCheck,
  'chevron-down': ChevronDown,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  circle: Circle,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  clock: Clock,
  cloud: Cloud,
  'cloud-check': CloudCheck,
  'cloud-download': CloudDownload,
  'cloud-off': CloudOff,
  'cloud-upload': CloudUpload,
  download: Download,
  droplets: Droplets,
  ellipsis: Ellipsis,
  eraser: Eraser,
  'file-down': FileDown,
  'file-pen-line': FilePenLine,
  'file-spreadsheet': FileSpreadsheet,
  'file-text': FileText,
  'file-up': FileUp,
  'fingerprint-pattern': FingerprintPattern,
  flag: Flag,
  flower: Flower,
  'flower-2': Flower2,
  footprints: Footprints,
  'grid-3x3': Grid3x3,
  'hand-coins': HandCoins,
  handshake: Handshake,
  house: House,
  'id-card': IdCard,
  image: Image,
  info: Info,
  keyboard: Keyboard,
  'land-plot': LandPlot,
  languages: Languages,
  leaf: Leaf,
  'leafy-green': LeafyGreen,
  list: List,
  'locate-fixed': LocateFixed,
  lock: Lock,
  'log-in': LogIn,
  'log-out': LogOut,
  mail: Mail,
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
  repeat: Repeat,
  'rotate-ccw': RotateCcw,
  ruler: Ruler,
  'satellite-dish': SatelliteDish,
  scale: Scale,
  scan: Scan,
  search: Search,
  settings: Settings,
  'share-2': Share2,
  'shield-check': ShieldCheck,
  split: Split,
  'spray-can': SprayCan,
  sprout: Sprout,
  square: Square,
  'square-check': SquareCheck,
  store: Store,
  sun: Sun,
  tractor: Tractor,
  trash: Trash,
  'tree-palm': TreePalm,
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
