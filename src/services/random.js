import { randomUUID } from 'expo-crypto'

export const random = {
  createId: () => randomUUID(),
  getFraction: () => Math.random(),
}
