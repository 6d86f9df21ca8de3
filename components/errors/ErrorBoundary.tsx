import { Component, type ReactNode } from 'react'

import { i18n } from '@/locales/i18n'

import { FailurePage } from './FailurePage'

interface ErrorBoundaryState {
  hasError: boolean
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return (
      <FailurePage
        messages={[i18n.t('errors.screenFailed')]}
        onRetry={() => this.setState({ hasError: false })}
      />
    )
  }
}
