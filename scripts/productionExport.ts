import { TraceMap } from '@jridgewell/trace-mapping';
import { readFileSync } from 'node:fs';
import path from 'node:path';

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

/** Locates one platform's files in the output of `expo export --source-maps`. */
export function readProductionExport(exportDirectory: string, platform: 'android' | 'ios') {
  const metadata = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets }: PlatformMetadata = metadata.fileMetadata[platform];
  const bundlePath = path.join(exportDirectory, bundle);
  const sourceMap = new TraceMap(readFileSync(`${bundlePath}.map`, 'utf8'));
  const assetPaths = [...new Set(assets.map((asset) => path.join(exportDirectory, asset.path)))];
  return { bundlePath, assetPaths, sourceMap };
}
