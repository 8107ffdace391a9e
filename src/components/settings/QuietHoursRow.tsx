import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  updateAlertPreferences,
  useAlertPreferences,
} from '../../services/alerts/alertPreferences';
import type { QuietHours } from '../../services/api/types';
import { IconButton } from '../ui/icon-button/IconButton';
import { ListGroup } from '../ui/list-group/ListGroup';
import { ListRow } from '../ui/list-row/ListRow';
import { Sheet } from '../ui/sheet/Sheet';
import { Switch } from '../ui/switch/Switch';
import { Text } from '../ui/text/Text';
import { formatMinuteOfDay, useSettingLabels } from './useSettingLabels';

const DEFAULT_QUIET_HOURS: QuietHours = { startMinute: 23 * 60, endMinute: 7 * 60 };
const STEP_MINUTES = 30;
const MINUTES_PER_DAY = 24 * 60;

interface TimeStepperProps {
  label: string;
  quietHours: QuietHours;
  field: keyof QuietHours;
}

function TimeStepper({ label, quietHours, field }: TimeStepperProps) {
  const { t } = useTranslation('settings');

  function moveTime(stepMinutes: number): void {
    const addStep = (minute: number) => (minute + stepMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    const moved = { ...quietHours, [field]: addStep(quietHours[field]) };
    // Equal start and end times would be an empty period, so that value is skipped.
    if (moved.startMinute === moved.endMinute) moved[field] = addStep(moved[field]);
    updateAlertPreferences({ quietHours: moved });
  }

  return (
    <ListRow
      title={label}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            color="accent"
            label={t('quietHours.earlier', { label })}
            onPress={() => moveTime(-STEP_MINUTES)}
          />
          <Text variant="subheading" tabular aria-live="polite">
            {formatMinuteOfDay(quietHours[field])}
          </Text>
          <IconButton
            icon={Plus}
            color="accent"
            label={t('quietHours.later', { label })}
            onPress={() => moveTime(STEP_MINUTES)}
          />
        </View>
      }
    />
  );
}

export function QuietHoursRow() {
  const { t } = useTranslation('settings');
  const { formatQuietHours } = useSettingLabels();
  const quietHours = useAlertPreferences((preferences) => preferences.quietHours);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('quietHours.title');

  return (
    <>
      <ListRow
        icon={Moon}
        title={title}
        value={formatQuietHours(quietHours)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Text color="textSecondary">{t('quietHours.description')}</Text>
        <ListGroup>
          <ListRow
            title={title}
            trailing={
              <Switch
                label={title}
                value={quietHours !== null}
                onValueChange={(isOn) =>
                  updateAlertPreferences({ quietHours: isOn ? DEFAULT_QUIET_HOURS : null })
                }
              />
            }
          />
          {quietHours && (
            <TimeStepper
              label={t('quietHours.start')}
              quietHours={quietHours}
              field="startMinute"
            />
          )}
          {quietHours && (
            <TimeStepper label={t('quietHours.end')} quietHours={quietHours} field="endMinute" />
          )}
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', alignItems: 'center' } });
