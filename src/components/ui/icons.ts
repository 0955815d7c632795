import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowUUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUUpRight';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BracketsSquareIcon } from 'phosphor-react-native/src/icons/BracketsSquare';
import { BrowserIcon } from 'phosphor-react-native/src/icons/Browser';
import { BugIcon } from 'phosphor-react-native/src/icons/Bug';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CodeIcon } from 'phosphor-react-native/src/icons/Code';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { CubeIcon } from 'phosphor-react-native/src/icons/Cube';
import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExamIcon } from 'phosphor-react-native/src/icons/Exam';
import { FileIcon } from 'phosphor-react-native/src/icons/File';
import { FileCodeIcon } from 'phosphor-react-native/src/icons/FileCode';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { FloppyDiskIcon } from 'phosphor-react-native/src/icons/FloppyDisk';
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { GitBranchIcon } from 'phosphor-react-native/src/icons/GitBranch';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { PlugsIcon } from 'phosphor-react-native/src/icons/Plugs';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { RadioButtonIcon } from 'phosphor-react-native/src/icons/RadioButton';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { ShieldWarningIcon } from 'phosphor-react-native/src/icons/ShieldWarning';
import { SignInIcon } from 'phosphor-react-native/src/icons/SignIn';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { TerminalIcon } from 'phosphor-react-native/src/icons/Terminal';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { TextIndentIcon } from 'phosphor-react-native/src/icons/TextIndent';
import { TextOutdentIcon } from 'phosphor-react-native/src/icons/TextOutdent';
import { TextboxIcon } from 'phosphor-react-native/src/icons/Textbox';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';

// One import per icon: the package's index would double the size of the bundle.
export const icons = {
  arrowClockwise: ArrowClockwiseIcon,
  arrowCounterClockwise: ArrowCounterClockwiseIcon,
  arrowDown: ArrowDownIcon,
  arrowLeft: ArrowLeftIcon,
  arrowRight: ArrowRightIcon,
  arrowSquareOut: ArrowSquareOutIcon,
  arrowUUpLeft: ArrowUUpLeftIcon,
  arrowUUpRight: ArrowUUpRightIcon,
  arrowUp: ArrowUpIcon,
  arrowsClockwise: ArrowsClockwiseIcon,
  bell: BellIcon,
  bookOpen: BookOpenIcon,
  bracketsSquare: BracketsSquareIcon,
  browser: BrowserIcon,
  bug: BugIcon,
  caretDown: CaretDownIcon,
  caretLeft: CaretLeftIcon,
  caretRight: CaretRightIcon,
  caretUp: CaretUpIcon,
  certificate: CertificateIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  circle: CircleIcon,
  clock: ClockIcon,
  clockCounterClockwise: ClockCounterClockwiseIcon,
  cloudCheck: CloudCheckIcon,
  cloudSlash: CloudSlashIcon,
  code: CodeIcon,
  copy: CopyIcon,
  crown: CrownIcon,
  cube: CubeIcon,
  database: DatabaseIcon,
  downloadSimple: DownloadSimpleIcon,
  exam: ExamIcon,
  file: FileIcon,
  fileCode: FileCodeIcon,
  filePdf: FilePdfIcon,
  fire: FireIcon,
  flagCheckered: FlagCheckeredIcon,
  floppyDisk: FloppyDiskIcon,
  folderOpen: FolderOpenIcon,
  gear: GearIcon,
  gitBranch: GitBranchIcon,
  globe: GlobeIcon,
  info: InfoIcon,
  keyboard: KeyboardIcon,
  lightbulb: LightbulbIcon,
  listChecks: ListChecksIcon,
  lockSimple: LockSimpleIcon,
  magnifyingGlass: MagnifyingGlassIcon,
  minus: MinusIcon,
  minusCircle: MinusCircleIcon,
  paperPlaneTilt: PaperPlaneTiltIcon,
  path: PathIcon,
  pencilSimple: PencilSimpleIcon,
  play: PlayIcon,
  playCircle: PlayCircleIcon,
  plugs: PlugsIcon,
  plus: PlusIcon,
  radioButton: RadioButtonIcon,
  sealCheck: SealCheckIcon,
  shareNetwork: ShareNetworkIcon,
  shieldCheck: ShieldCheckIcon,
  shieldWarning: ShieldWarningIcon,
  signIn: SignInIcon,
  signOut: SignOutIcon,
  sparkle: SparkleIcon,
  star: StarIcon,
  stop: StopIcon,
  table: TableIcon,
  terminal: TerminalIcon,
  textAa: TextAaIcon,
  textIndent: TextIndentIcon,
  textOutdent: TextOutdentIcon,
  textbox: TextboxIcon,
  trash: TrashIcon,
  trophy: TrophyIcon,
  user: UserIcon,
  warning: WarningIcon,
  warningCircle: WarningCircleIcon,
  x: XIcon,
  xCircle: XCircleIcon,
};

export type IconName = keyof typeof icons;
