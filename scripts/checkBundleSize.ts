// Usage: checkBundleSize.ts <exportDirectory>
// Prints what the Android export's size is made of, and fails above the budget.
import { eachMapping, TraceMap } from '@jridgewell/trace-mapping';
import { statSync } from 'node:fs';

import { readProductionExport } from './productionExport';

/** Hermes bytecode plus assets. */
const BUDGET_BYTES = 4_600_000;
const TABLE_ROW_COUNT = 25;

/** Returns the npm package of `sourcePath`, or its directory in src/. */
function getPackageName(sourcePath: string): string {
  const match = /.*node_modules\/((?:@[^/]+\/)?[^/]+)|^\/(src\/[^/]+)\//.exec(sourcePath);
  return match?.[1] ?? match?.[2] ?? '(other)';
}

/** A Hermes source map has one line, whose columns are offsets into the instructions. */
function sumInstructionBytesByPackage(sourceMap: TraceMap): [string, number][] {
  const bytesByPackage = new Map<string, number>();
  let previous = { offset: 0, packageName: '(other)' };
  eachMapping(sourceMap, ({ generatedColumn: offset, source }) => {
    const byteCount = bytesByPackage.get(previous.packageName) ?? 0;
    bytesByPackage.set(previous.packageName, byteCount + offset - previous.offset);
    previous = { offset, packageName: source ? getPackageName(source) : previous.packageName };
  });
  return [...bytesByPackage].sort(([, leftBytes], [, rightBytes]) => rightBytes - leftBytes);
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function printRow(name: string, byteCount: number) {
  console.log(`${name.padEnd(48)}${(byteCount / 1000).toFixed(0).padStart(6)} kB`);
}

const [exportDirectory = 'dist'] = process.argv.slice(2);
const { bundlePath, assetPaths, sourceMap } = readProductionExport(exportDirectory, 'android');
const bytecodeBytes = statSync(bundlePath).size;
const assetBytes = sumValues(assetPaths.map((assetPath) => statSync(assetPath).size));
const totalBytes = bytecodeBytes + assetBytes;
const packageRows = sumInstructionBytesByPackage(sourceMap);
const packageBytes = packageRows.map(([, byteCount]) => byteCount);

for (const row of packageRows.slice(0, TABLE_ROW_COUNT)) printRow(...row);
printRow('Smaller packages', sumValues(packageBytes.slice(TABLE_ROW_COUNT)));
printRow('Strings, literals and function headers', bytecodeBytes - sumValues(packageBytes));
console.log();
printRow('Hermes bytecode', bytecodeBytes);
printRow(`Assets (${assetPaths.length} files)`, assetBytes);
printRow('Total', totalBytes);
printRow('Budget', BUDGET_BYTES);

if (totalBytes > BUDGET_BYTES) {
  console.error(`The export exceeds BUDGET_BYTES by ${totalBytes - BUDGET_BYTES} bytes`);
  process.exitCode = 1;
}
