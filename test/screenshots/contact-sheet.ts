import sharp from 'sharp';

const GAP_PX = 32;

/** Writes equally sized screenshots side by side into one image. */
export async function writeContactSheet(imagePaths: string[], outputPath: string): Promise<void> {
  const join = { across: imagePaths.length, shim: GAP_PX, background: '#8A857E' };
  const sheet = imagePaths.length === 1 ? sharp(imagePaths[0]) : sharp(imagePaths, { join });
  await sheet.toFile(outputPath);
}
