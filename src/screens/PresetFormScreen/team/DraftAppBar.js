import { useNavigation } from '@react-navigation/native'

import { AppBar, AppBarAction } from '../../../components'
import { useI18n } from '../../../i18n'

/** The bar of a view that edits the draft directly: both of its actions keep the changes. */
export function DraftAppBar({ title, doneTestID }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  return (
    <AppBar
      title={title}
      onBack={navigation.goBack}
      actions={
        <AppBarAction
          icon="check"
          label={t('presets.team.done')}
          onPress={() => navigation.goBack()}
          testID={doneTestID}
        />
      }
    />
  )
}
