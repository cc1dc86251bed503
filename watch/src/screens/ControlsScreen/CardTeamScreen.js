import { useI18n } from '../../../../src/i18n'
import { SideChoice, useOpenEventEntry, useRouter } from '../../components'

export function CardTeamScreen() {
  const { t } = useI18n()
  const router = useRouter()
  const openEventEntry = useOpenEventEntry()
  return (
    <SideChoice
      testID="watch-card-team-screen"
      question={t('controls.whichTeam')}
      onChoose={openEventEntry}
      onCancel={router.close}
    />
  )
}
