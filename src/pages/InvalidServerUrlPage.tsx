import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { CenteredScreen } from '../components/error/CenteredScreen';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { i18n } from '../i18n/i18n';

/** Replaces the whole app in a build whose server address is missing or not HTTPS. */
export function InvalidServerUrlPage() {
  const { t } = useTranslation('common', { i18n });
  return (
    <CenteredScreen>
      <EmptyState
        icon={ShieldAlert}
        title={t('invalidServerUrl.title')}
        message={t('invalidServerUrl.message')}
      />
    </CenteredScreen>
  );
}
