import type { LucideIcon } from 'lucide-react-native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Layers from 'lucide-react-native/icons/layers';
import LogOut from 'lucide-react-native/icons/log-out';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';

import type { AlertType } from '../../services/api/types';
import type { Tone } from '../../styles/theme';

/** The tone follows the side of the trade: a liquidated long is a forced sell. */
export const ALERT_TYPE_STYLES: Record<AlertType, { icon: LucideIcon; tone: Tone }> = {
  whaleLongEntry: { icon: ArrowUpRight, tone: 'up' },
  whaleShortEntry: { icon: ArrowDownRight, tone: 'down' },
  longLiquidation: { icon: Zap, tone: 'down' },
  shortLiquidation: { icon: Zap, tone: 'up' },
  priceSurge: { icon: TrendingUp, tone: 'up' },
  priceDrop: { icon: TrendingDown, tone: 'down' },
  whaleLongExit: { icon: LogOut, tone: 'down' },
  whaleShortExit: { icon: LogOut, tone: 'up' },
  largeTrade: { icon: ArrowLeftRight, tone: 'neutral' },
  spotBuy: { icon: CirclePlus, tone: 'up' },
  spotSell: { icon: CircleMinus, tone: 'down' },
  indicatorReminder: { icon: CalendarClock, tone: 'accent' },
  indicatorResult: { icon: CalendarCheck, tone: 'accent' },
  summary: { icon: Layers, tone: 'neutral' },
  test: { icon: BellRing, tone: 'accent' },
};
