import { MAX_LENGTHS } from '../../schemas'

/** Returns a copy of preset with new identifiers. formatName(name) returns the copy's name. */
export function duplicatePreset(preset, { formatName, createId, wallMs }) {
  const id = createId()
  const maxBaseLength = MAX_LENGTHS.title - formatName('').length
  return {
    ...preset,
    id,
    name: formatName(preset.name.slice(0, maxBaseLength)),
    updatedAt: new Date(wallMs).toISOString(),
    squad: preset.squad.map((player) => ({ ...player, id: createId(), presetId: id })),
  }
}
