import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chart, Interval, Level } from '../../../services/api/types';
import { useLabelLocale } from '../../chart/labelLocale';
import { Button } from '../../ui/button/Button';
import { Card } from '../../ui/card/Card';
import { InfoButton } from '../../ui/info-button/InfoButton';
import { ListGroup } from '../../ui/list-group/ListGroup';
import { SectionHeader } from '../../ui/section-header/SectionHeader';
import { Text } from '../../ui/text/Text';
import { LevelRow } from './LevelRow';
import { selectNearestLevels } from './selectNearestLevels';

interface LevelsListProps {
  chart: Chart;
  interval: Interval;
  pricePrecision: number;
  selectedPrice: number | null;
  onPressLevel: (level: Level) => void;
}

const NEAREST_COUNT = 4;

export function LevelsList(props: LevelsListProps) {
  const { chart, interval, pricePrecision, selectedPrice, onPressLevel } = props;
  const { t } = useTranslation('chart');
  const locale = useLabelLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const levelCount = chart.levels.length;
  const levels = selectNearestLevels(
    chart.levels,
    chart.candles.at(-1)?.close ?? '0',
    isExpanded ? levelCount : NEAREST_COUNT,
  );

  return (
    <View>
      <SectionHeader
        title={t('levels.title')}
        accessory={<InfoButton title={t('levels.title')} body={t('explanations.levels')} />}
        trailing={
          levelCount > NEAREST_COUNT && (
            <Button
              variant="text"
              label={isExpanded ? t('levels.showNearest') : t('levels.showAll', { levelCount })}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      {levelCount === 0 ? (
        <Card>
          <Text variant="caption" color="textMuted" align="center">
            {t('levels.empty')}
          </Text>
        </Card>
      ) : (
        <ListGroup>
          {levels.map((level) => (
            <LevelRow
              key={level.price}
              level={level}
              interval={interval}
              pricePrecision={pricePrecision}
              locale={locale}
              isSelected={Number(level.price) === selectedPrice}
              onPress={() => onPressLevel(level)}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}
