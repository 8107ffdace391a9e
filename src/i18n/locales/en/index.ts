import { alerts } from './alerts';
import { chart } from './chart';
import { common } from './common';
import { home } from './home';
import { markets } from './markets';
import { settings } from './settings';
import { whales } from './whales';

export const en = { alerts, chart, common, home, markets, settings, whales };
