import { useTranslation } from 'react-i18next';

import type { Market } from '../../../services/api/types';
import { Tag } from '../../ui/tag/Tag';

export function MarketTag({ market }: { market: Market }) {
  const { t } = useTranslation('whales');
  return <Tag label={t(`filters.${market}`)} tone={market === 'futures' ? 'accent' : 'neutral'} />;
}
