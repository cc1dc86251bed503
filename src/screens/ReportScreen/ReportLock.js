import { SubscriptionLock } from '../../components'
import { useI18n } from '../../i18n'

export function ReportLock({ children }) {
  const { t } = useI18n()
  return (
    <SubscriptionLock title={t('report.locked.title')} message={t('report.locked.message')}>
      {children}
    </SubscriptionLock>
  )
}
