import { useWatch } from 'react-hook-form'

import { InlineNotice } from '../../components'
import { useI18n } from '../../i18n'
import { hasKitClash } from './kits'

export function KitClashNotice() {
  const { t } = useI18n()
  const [homeColors, awayColors] = useWatch({ name: ['homeColors', 'awayColors'] })
  if (!hasKitClash(homeColors, awayColors)) return null
  return <InlineNotice tone="warning" message={t('presets.kit.clash')} />
}
