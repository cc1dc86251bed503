import { useState } from 'react'

import { ListRow } from './ListRow'
import { OptionDialog } from './OptionDialog'

/** A row that shows the chosen one of `options` ([{ value, label }]) and opens them in a dialog. */
export function OptionRow({ label, options, value, onChange, ...rowProps }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <ListRow
        label={label}
        description={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsDialogOpen(true)}
        {...rowProps}
      />
      <OptionDialog
        visible={isDialogOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsDialogOpen(false)}
      />
    </>
  )
}
