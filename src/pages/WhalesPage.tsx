import { useTranslation } from 'react-i18next';

import { PageHeader } from '../components/ui/page-header/PageHeader';
import { Screen } from '../components/ui/screen/Screen';

export function WhalesPage() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageHeader title={t('tabs.whales')} />
    </Screen>
  );
}
