/**
 * Returns the fault switches of a storage fake; assign to them at any time. Fakes that share one
 * object fail together, as they do on one disk.
 */
export function createStorageFaults() {
  return {
    isReadFailing: false,
    readDelayMs: 0,
    isDiskFull: false,
    // At 0, every write, move and deletion fails: the stored data is that of a killed process.
    remainingWriteCount: Infinity,
  }
}

export async function applyReadFaults(faults) {
  if (faults.readDelayMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, faults.readDelayMs))
  }
  if (faults.isReadFailing) throw new Error('Read failed: EIO (I/O error)')
}

export function applyWriteFaults(faults) {
  if (faults.remainingWriteCount <= 0) throw new Error('Write failed: EIO (I/O error)')
  faults.remainingWriteCount -= 1
}
