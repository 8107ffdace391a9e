import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ErrorBody } from '../../services/api/types';
import { Banner } from '../ui/banner/Banner';

interface RefusalBannerProps {
  refusal: ErrorBody | null;
  style?: StyleProp<ViewStyle>;
}

/** The inline error of a refused subscription. Renders nothing without a `refusal`. */
export function RefusalBanner({ refusal, style }: RefusalBannerProps) {
  const { t } = useTranslation();
  if (refusal === null) return null;

  return (
    <Banner
      tone="error"
      icon={TriangleAlert}
      title={t('liveRefused')}
      message={refusal.message}
      style={style}
    />
  );
}
