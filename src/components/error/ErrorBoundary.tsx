import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/empty-state/EmptyState';
import { CenteredScreen } from './CenteredScreen';

interface ErrorBoundaryProps {
  /** Called before the children render again. */
  onReset: () => void;
  children: ReactNode;
}

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.tryAgain'), onPress: onRetry }}
      />
    </CenteredScreen>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  private readonly reset = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? <CrashScreen onRetry={this.reset} /> : this.props.children;
  }
}
