declare module 'subset-font' {
  interface SubsetOptions {
    targetFormat: 'truetype';
    keepFeatures: string[];
    noHinting: boolean;
    notdefOutline: boolean;
  }

  export default function subsetFont(
    font: Buffer,
    text: string,
    options: SubsetOptions,
  ): Promise<Buffer>;
}
