const CRC_POLYNOMIAL = 0xedb88320

const CRC_TABLE = Array.from({ length: 256 }, (_, byte) => {
  let crc = byte
  for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? CRC_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1
  return crc
})

/** Returns the CRC-32 (as in zlib) of an ASCII string, as an unsigned integer. */
export function getChecksum(asciiText) {
  let crc = -1
  for (let index = 0; index < asciiText.length; index += 1) {
    crc = CRC_TABLE[(crc ^ asciiText.charCodeAt(index)) & 0xff] ^ (crc >>> 8)
  }
  return ~crc >>> 0
}
