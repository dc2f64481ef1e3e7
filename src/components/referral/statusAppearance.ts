import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReferralStatus } from '../../../domain/referral';
import type { Tone } from '../../styles/colors';

export const STATUS_APPEARANCE: Record<
  ReferralStatus,
  { icon: LucideIcon; tone: Tone }
> = {
  pending: { icon: Clock, tone: 'warning' },
  registered: { icon: FileCheck, tone: 'info' },
  medicalReview: { icon: Stethoscope, tone: 'info' },
  queued: { icon: Hourglass, tone: 'info' },
  assigned: { icon: CircleCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
  returned: { icon: Undo2, tone: 'warning' },
  completed: { icon: Flag, tone: 'neutral' },
  notFound: { icon: SearchX, tone: 'danger' },
};
