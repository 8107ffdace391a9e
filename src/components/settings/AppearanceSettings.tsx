import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { updatePreferences, usePreferences } from '../../hooks/usePreferences';
import { ListGroup } from '../ui/list-group/ListGroup';
import { ListRow } from '../ui/list-row/ListRow';
import { SegmentedControl } from '../ui/segmented-control/SegmentedControl';
import { ChoiceRow } from './ChoiceRow';

const THEMES = ['system', 'dark', 'light'] as const;
const LANGUAGES = ['system', 'en', 'ko'] as const;

export function AppearanceSettings() {
  const { t } = useTranslation('settings');
  const { theme, language, upColor } = usePreferences();

  return (
    <ListGroup>
      <ListRow
        icon={SunMoon}
        title={t('theme.title')}
        trailing={
          <SegmentedControl
            size="small"
            label={t('theme.title')}
            options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={theme}
            onChange={(value) => updatePreferences({ theme: value })}
          />
        }
      />
      <ChoiceRow
        icon={Languages}
        title={t('language.title')}
        options={LANGUAGES}
        value={language}
        formatOption={(value) => t(`language.${value}`)}
        onChange={(value) => updatePreferences({ language: value })}
      />
      <ListRow
        icon={ArrowUpDown}
        title={t('upColor.title')}
        trailing={
          <SegmentedControl
            size="small"
            label={t('upColor.title')}
            options={[
              { value: 'green', label: t('upColor.green'), icon: ArrowUp, iconColor: 'success' },
              { value: 'red', label: t('upColor.red'), icon: ArrowUp, iconColor: 'error' },
            ]}
            value={upColor}
            onChange={(value) => updatePreferences({ upColor: value })}
          />
        }
      />
    </ListGroup>
  );
}
