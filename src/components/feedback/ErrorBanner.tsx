import type { ReactNode } from 'react'

import { getErrorMessage } from '@/services/AppError'

import { Banner, type BannerProps } from '../ui/Banner'

type Props = Pick<BannerProps, 'title' | 'action'> & { error: unknown }

/** Renders nothing without an error. */
export function ErrorBanner({ error, ...bannerProps }: Props): ReactNode {
  if (!error) return null
  return <Banner isAnnounced tone="error" icon="alert-circle" message={getErrorMessage(error)} {...bannerProps} />
}
