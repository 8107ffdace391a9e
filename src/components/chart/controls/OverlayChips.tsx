import { useTranslation } from 'react-i18next';

import type { OverlayName, OverlayToggles } from '../../../hooks/useChartPreferences';
import { Chip } from '../../ui/chip/Chip';
import { ChipRow } from '../../ui/chip/ChipRow';

interface OverlayChipsProps {
  overlays: OverlayToggles;
  onChange: (name: OverlayName, isVisible: boolean) => void;
}

const OVERLAY_NAMES = ['sma', 'ema', 'rsi', 'volume', 'levels', 'whales'] as const;

export function OverlayChips({ overlays, onChange }: OverlayChipsProps) {
  const { t } = useTranslation('chart');

  return (
    <ChipRow>
      {OVERLAY_NAMES.map((name) => (
        <Chip
          key={name}
          role="checkbox"
          label={t(`overlays.${name}`)}
          isSelected={overlays[name]}
          onPress={() => onChange(name, !overlays[name])}
        />
      ))}
    </ChipRow>
  );
}
